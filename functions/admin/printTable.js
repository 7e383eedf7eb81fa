/** Prints `rows` under `headings` in aligned columns. Each cell is a string. */
export function printTable(headings, rows) {
  const lines = [headings, ...rows];
  const columnWidths = headings.map((_, columnIndex) =>
    lines.reduce(
      (width, cells) => Math.max(width, cells[columnIndex].length),
      0,
    ),
  );
  for (const cells of lines) {
    const paddedCells = cells.map((cell, columnIndex) =>
      cell.padEnd(columnWidths[columnIndex]),
    );
    console.log(paddedCells.join('  ').trimEnd());
  }
}
