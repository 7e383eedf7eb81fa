// [partner, name, designation, phone, email, owner if not the partner's]
// prettier-ignore
const CONTACTS = [
  ['Delta Garments', 'Nusrat Jahan', 'Head of merchandising', '+8801700000101', 'nusrat@delta.example'],
  ['Delta Garments', 'Imran Hossain', 'Store manager', '+8801700000102', 'imran@delta.example'],
  ['Jamuna Fashions', 'Shafiqul Alam', 'Purchase manager', '+8801800000103', 'shafiq@jamuna.example'],
  ['Meghna Apparels', 'Rumana Akter', 'Senior merchandiser', '+8801900000104', 'rumana@meghna.example'],
  ['Meghna Apparels', 'Kamrul Hasan', 'Finance director', '+8801700000105', null, 'manager'],
  ['Padma Knitwear', 'Arif Mahmud', 'Cutting manager', '+8801600000106', null],
  ['Surma Shirts', 'Tahmina Begum', 'Accounts officer', '+8801700000107', 'accounts@surma.example'],
  ['Teesta Textiles', 'Mahbub Rana', 'Owner', '+8801500000108', null],
  ['Rupsha Outerwear', 'Sharmin Sultana', 'Sourcing lead', '+8801700000109', 'sharmin@rupsha.example'],
  ['Lanka Shirtmakers', 'Dilani Perera', 'Procurement head', '+94700000110', 'dilani@lanka.example'],
  ['Sài Gòn Tailoring', 'Lê Minh Châu', 'Import manager', null, 'chau@saigon.example'],
  ['Narsingdi Weaving Mills', 'Abdul Mannan', 'Sales director', '+8801700000112', null],
  ['Nantong Hotmelt Powders', 'Chen Wei', 'Export sales', null, 'chen@hotmelt.example'],
];

export function seedContacts(seeder, partnersByName) {
  return Promise.all(
    CONTACTS.map(([partnerName, name, designation, phone, email, ownerKey]) => {
      const partner = partnersByName[partnerName];
      return seeder.createOwnedDocument(
        seeder.users[ownerKey] ?? partner.owner,
        'contacts',
        { partnerId: partner.id, name, designation, phone, email },
      );
    }),
  );
}
