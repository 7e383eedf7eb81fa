// Accounts that exist only in the Auth emulator.
export const TEST_PASSWORD = 'buckram-demo';

export const TEST_LOGINS = {
  manager: {
    role: 'manager',
    name: 'Farhana Rahman',
    email: 'farhana@buckram.example',
  },
  sales: {
    role: 'sales',
    name: 'Tanvir Ahmed',
    email: 'tanvir@buckram.example',
  },
  secondSales: {
    role: 'sales',
    name: 'Sadia Karim',
    email: 'sadia@buckram.example',
  },
  warehouse: {
    role: 'warehouse',
    name: 'Rafiq Islam',
    email: 'rafiq@buckram.example',
  },
  secondWarehouse: {
    role: 'warehouse',
    name: 'Mizan Sarker',
    email: 'mizan@buckram.example',
  },
  admin: {
    role: 'admin',
    name: 'Anwar Chowdhury',
    email: 'anwar@buckram.example',
  },
};
