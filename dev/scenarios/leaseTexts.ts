// Invented leases in several countries' styles, as a manager might be handed them.

export const NO_DEPOSIT_LEASE = `Apartment Lease

This lease is between Harbor Row Homes LLC ("Landlord") and Dana Whitfield ("Tenant") for the apartment at 58 Alder Street, Unit 3, Austin, TX 78704.

1. Term. The lease begins on March 1, 2027 and ends on February 29, 2028.
2. Rent. Tenant will pay $1,450 per month by the first, by check or direct deposit. A late fee of $50 applies if rent is more than five days late.
3. Use. The apartment may be used only as Tenant's home. Tenant won't deposit trash in the halls.
4. Repairs. Landlord will repair the plumbing, wiring and heating, and Tenant will report faults promptly.
5. Entry. Landlord may enter with 24 hours' notice, and shall not enter without notice.
6. Utilities. Tenant pays for electricity and Landlord pays for water.
7. Law. Texas law governs this lease.`;

export const ONE_SIDED_LEASE = `Residential Rental Agreement

Owner: Stonegate Holdings, LLC
Resident: Luis Ortega
Address: 902 Fig Avenue, Apartment 14, Sacramento, CA 95814

Term
The term commences on the 1st day of June, 2027 and expires on May 31, 2028. Unless Resident gives ninety (90) days' written notice, this Agreement shall automatically renew for another year.

Rent
Resident shall pay monthly rent of One Thousand Eight Hundred Dollars ($1,800.00). If rent isn't received by the third day of the month, Resident shall pay a late charge of $125 plus $20 for each further day.

Security Deposit
Resident shall pay a security deposit of $4,500.00. Whatever is left of the deposit will be returned within forty-five (45) days after Resident moves out.

Access
Owner and Owner's agents may enter the apartment whenever they see fit, without prior notice.

Pets and Changes
No pets are allowed. Resident shall not paint or alter the apartment without consent, which Owner may refuse in its sole discretion.

Default
If Resident fails to pay, Owner may terminate this Agreement, change the locks and remove Resident's things. Resident shall pay Owner's attorneys' fees in any dispute. Resident waives trial by jury.

Governing Law
This Agreement is governed by the laws of the State of California.`;

export const ENGLISH_TENANCY = `Assured Tenancy Agreement

Landlord: Imogen Thackeray
Tenant: Zoë Łęcka
Property: Flat 2, 31 Cavendish Road, Leeds
Start date: 03/04/2027
Rent: £1,200 pcm, payable in advance
Deposit: £1,800, to be protected in an approved scheme

The Tenant agrees:
(a) to pay the council tax and all charges for gas and electricity;
(b) not to assign, underlet or part with possession of the Property;
(c) to keep the interior in tenantable repair, fair wear and tear excepted; and
(d) to permit the Landlord on 24 hours' notice to enter and view the Property.

Any notice is sufficiently served if sent by first class post. The law of England applies to this agreement.`;

export const INDIAN_LICENCE = `Leave and Licence Agreement

This agreement is made at Pune, India, between Meera Kulkarni, hereinafter called the Licensor, and Arjun Nair, hereinafter called the Licensee.
1. That the Licensor grants the flat situated at 7 Lotus Court for a period of eleven months commencing from 15th July 2027.
2. That the Licensee shall pay a rent of Rs. 28,000/- per month and has paid an interest-free deposit of Rs. 1,50,000/-.
3. That the flat shall be used for residential purposes only and electricity charges shall be borne by the Licensee.
4. That either party may terminate this agreement by giving one month's notice.`;

export const EQUIPMENT_HIRE = `Equipment hire terms

You are hiring one scissor lift, serial number 77120, from Ridgeway in Queensland. The hire is $420 a week.
You must return the equipment clean and in the same condition, and must notify Ridgeway immediately of any fault.
Ridgeway reserves the right to change these terms at any time. Ridgeway will not be liable for any loss, however caused.
The equipment remains the property of Ridgeway, and you may not lend it without Ridgeway's written consent.`;
