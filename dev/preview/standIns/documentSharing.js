export const documentSharing = {
  /** Opens the document in a new tab, from which the browser can print it. */
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return { status: 'shared' };
  },
};
