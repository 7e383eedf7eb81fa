export default {
  partners: {
    segments: { customer: 'Customers', supplier: 'Suppliers' },
    search: { customer: 'Search customers', supplier: 'Search suppliers' },
    add: { customer: 'Add customer', supplier: 'Add supplier' },
    new: { customer: 'New customer', supplier: 'New supplier' },
    edited: { customer: 'Customer edited', supplier: 'Supplier edited' },
    empty: { customer: 'No customers yet', supplier: 'No suppliers yet' },
    emptyMessage: 'Add the companies you work with. It works offline too.',
    saved: 'Partner saved',
    paymentTermSuggestions: [
      'Net 30 days',
      'Net 45 days',
      'LC at sight',
      'LC 90 days',
      'Cash',
    ],
  },
  fields: { paymentTerms: 'Payment terms' },
  options: { customer: 'Customer', supplier: 'Supplier' },
};
