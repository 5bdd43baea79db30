/** The file that the import screen offers as a model. */
export const SAMPLE_ROLL = `Property,Address,Unit,Tenant,E-mail,Phone,Lease start,Lease end,Rent,Due day,Deposit held,Balance owed
Maple Duplex,"12 Maple Street, Austin",A,Ana Ruiz,ana@example.com,512-555-0141,2026-03-15,2027-03-14,1200.00,1,1200.00,0.00
Maple Duplex,"12 Maple Street, Austin",B,Ben Ode; Cy Lin,ben@example.com; cy@example.com,,2026-08-01,2027-07-31,1350.50,1,1350.00,250.00
Harbor Court,8 Harbor Road,101,Dee Park,dee@example.com,512-555-0177,2025-11-01,,985.00,5,500.00,-40.00
Harbor Court,8 Harbor Road,102,Vacant,,,,,1025.00,,,
`;
