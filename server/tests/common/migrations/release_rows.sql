-- A center that the routes of 1.0.0 (commit 1a6534d) filled, written by pg_dump --data-only. Do not edit.
INSERT INTO public.plans (id, name, monthly_fee, allowances) VALUES
	('1b2cbf94-d21a-4c8e-b089-ecc191c26176', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('2ddce830-976b-4d4f-843b-b2a26da8ea9d', 'Office', 500.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.20", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]');

INSERT INTO public.members (id, email, name, company, title, bio, skills, photo_id, role, listed, active, notifications_enabled, plan_id, sort_name, search_text, created_at, last_signed_in_at, deleted_at) VALUES
	('00000000-0000-4000-8000-000000000001', 'rosa@example.com', 'Rosa Marín', 'Harbor Point', NULL, NULL, '{}', NULL, 'staff', true, true, true, NULL, 'rosa marin', 'rosa marin harbor point', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000002', 'ana@example.com', 'Ana Díaz', 'Freelance', NULL, NULL, '{}', NULL, 'member', true, true, true, '2ddce830-976b-4d4f-843b-b2a26da8ea9d', 'ana diaz', 'ana diaz freelance', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000003', 'ben@example.com', 'Ben Ortiz', 'Freelance', NULL, NULL, '{}', NULL, 'member', true, true, true, '1b2cbf94-d21a-4c8e-b089-ecc191c26176', 'ben ortiz', 'ben ortiz freelance', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000004', 'carla@example.com', 'Carla Reyes', 'Northlight', NULL, NULL, '{}', NULL, 'member', true, true, true, '2ddce830-976b-4d4f-843b-b2a26da8ea9d', 'carla reyes', 'carla reyes northlight', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000006', 'elif@example.com', 'Elif Kaya', 'Faro', NULL, NULL, '{}', NULL, 'member', true, true, true, '2ddce830-976b-4d4f-843b-b2a26da8ea9d', 'elif kaya', 'elif kaya faro', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000009', 'ines@example.com', 'Inés Vega', 'Vega Law', NULL, NULL, '{}', NULL, 'member', true, true, true, NULL, 'ines vega', 'ines vega vega law', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000010', 'jon@example.com', 'Jon Park', 'Fenwick Print', NULL, NULL, '{}', NULL, 'member', true, true, true, '1b2cbf94-d21a-4c8e-b089-ecc191c26176', 'jon park', 'jon park fenwick print', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000011', 'maya@example.com', 'Maya Okafor', 'Alder', NULL, NULL, '{}', NULL, 'member', true, true, true, '1b2cbf94-d21a-4c8e-b089-ecc191c26176', 'maya okafor', 'maya okafor alder', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000007', 'gina@example.com', 'Gina Rossi', 'Lakeside', NULL, NULL, '{}', NULL, 'member', true, false, true, '1b2cbf94-d21a-4c8e-b089-ecc191c26176', 'gina rossi', 'gina rossi lakeside', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL),
	('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000008@deleted.invalid', 'Former member', '', NULL, NULL, '{}', NULL, 'member', false, false, false, '1b2cbf94-d21a-4c8e-b089-ecc191c26176', 'former member', 'former member ', '2026-12-01 15:00:00+00', NULL, '2027-01-05 15:00:00+00'),
	('00000000-0000-4000-8000-000000000005', 'dan@example.com', 'Dan Webb', 'Fieldnote', NULL, NULL, '{}', NULL, 'member', true, true, true, '2ddce830-976b-4d4f-843b-b2a26da8ea9d', 'dan webb', 'dan webb fieldnote', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00', NULL);

INSERT INTO public.billing_runs (id, month, excluded_member_ids, member_count, processed_member_count, last_member_id, invoice_count, total, started_by, started_at, finished_at) VALUES
	('ea9ad488-75d1-4d92-afcb-02f166c64493', '2026-12-01', '{}', 9, 9, '00000000-0000-4000-8000-000000000011', 9, 2679.60, '00000000-0000-4000-8000-000000000001', '2026-12-01 15:00:00+00', '2026-12-01 15:00:00+00'),
	('ad5e2e99-04a6-4dfa-ad46-e1d6188c790d', '2027-01-01', '{}', 9, 9, '00000000-0000-4000-8000-000000000011', 8, 2512.56, '00000000-0000-4000-8000-000000000001', '2027-01-02 15:00:00+00', '2027-01-02 15:00:00+00'),
	('7d5a1a27-8b1d-4671-b028-1970b780dc28', '2027-02-01', '{00000000-0000-4000-8000-000000000010}', 8, 2, '00000000-0000-4000-8000-000000000003', 2, 755.16, '00000000-0000-4000-8000-000000000001', '2027-01-20 17:00:00+00', NULL);

INSERT INTO public.rooms (id, name, capacity, amenities, photo_id, active, deleted) VALUES
	('0cb4b823-d5aa-43ba-8c62-2b8f9c37a27e', 'Studio', 6, '{Screen}', NULL, true, false);

INSERT INTO public.bookings (id, room_id, member_id, title, start, "end", status, hours, series_id) VALUES
	('9a10dddf-7e92-4b79-b7a3-d5c221058998', '0cb4b823-d5aa-43ba-8c62-2b8f9c37a27e', '00000000-0000-4000-8000-000000000011', 'Planning', '2027-01-06 14:00:00+00', '2027-01-06 17:30:00+00', 'confirmed', 3.50, NULL);

INSERT INTO public.center (id, name, legal_address, tax_id, contact_email, contact_phone, time_zone, currency, tax_percent, payment_terms_days, transfer_instructions, last_invoice_sequence) VALUES
	(1, 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'America/New_York', 'USD', 16.000, 14, 'Alder Street Bank
Account 000123456789, routing 000000000', 25);

INSERT INTO public.invoices (id, sequence, number, member_id, period_start, period_end, issued_at, due_date, currency, tax_percent, subtotal, tax, total, paid_amount, status, issuer_name, issuer_address, issuer_tax_id, issuer_email, issuer_phone, bill_to_name, bill_to_company, voided_at, void_reason) VALUES
	('ddcd15fb-2495-4b60-ba46-2c5dbd00982a', 3, 'INV-00003', '00000000-0000-4000-8000-000000000003', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 150.00, 24.00, 174.00, 348.00, 'paid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Ben Ortiz', 'Freelance', NULL, NULL),
	('d3d5dd70-1dbc-41c4-82f8-dc7d918c7721', 2, 'INV-00002', '00000000-0000-4000-8000-000000000002', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 470.00, 75.20, 545.20, 545.20, 'paid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Ana Díaz', 'Freelance', NULL, NULL),
	('42052382-c007-4819-a53e-311d877db6eb', 4, 'INV-00004', '00000000-0000-4000-8000-000000000004', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 470.00, 75.20, 545.20, 545.20, 'paid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Carla Reyes', 'Northlight', NULL, NULL),
	('50aaaef2-524d-44d9-b8f6-17cf0ff8b045', 7, 'INV-00007', '00000000-0000-4000-8000-000000000007', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 150.00, 24.00, 174.00, 174.00, 'paid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Gina Rossi', 'Lakeside', NULL, NULL),
	('5635f700-aaa5-49ee-bc36-5c4e1ff304f7', 11, 'INV-00011', '00000000-0000-4000-8000-000000000007', '2026-12-01', '2026-12-10', '2026-12-10', '2026-12-24', 'USD', 16.000, 40.00, 6.40, 46.40, 46.40, 'paid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Gina Rossi', 'Lakeside', NULL, NULL),
	('24f57c7a-0d63-4cfd-a387-be2eef7d1f0c', 19, 'INV-00019', '00000000-0000-4000-8000-000000000011', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'void', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Maya Okafor', 'Alder', '2027-01-02 15:00:00+00', 'Wrong address'),
	('86ea5d73-ef36-4fd9-9b43-56405d964f6d', 1, 'INV-00001', '00000000-0000-4000-8000-000000000011', '2026-12-01', '2026-12-01', '2026-12-01', '2026-12-15', 'USD', 0.000, 99.50, 0.00, 99.50, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Maya Okafor', 'Alder', NULL, NULL),
	('83b4e6bb-fde0-492f-9d50-3e691e24c95b', 5, 'INV-00005', '00000000-0000-4000-8000-000000000005', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 150.00, 24.00, 174.00, 100.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Dan Webb', 'Fieldnote', NULL, NULL),
	('19b2b155-d476-4035-87c6-656abb0cd939', 6, 'INV-00006', '00000000-0000-4000-8000-000000000006', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 470.00, 75.20, 545.20, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Elif Kaya', 'Faro', NULL, NULL),
	('cd3007db-3670-4bd1-8288-293a213ccade', 24, 'INV-00024', '00000000-0000-4000-8000-000000000002', '2027-02-01', '2027-02-28', '2027-01-20', '2027-02-03', 'USD', 16.000, 500.00, 80.00, 580.00, 0.00, 'unpaid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Ana Díaz', 'Freelance', NULL, NULL),
	('189fba2d-ba8e-497d-9a32-73ca1e168931', 25, 'INV-00025', '00000000-0000-4000-8000-000000000003', '2027-02-01', '2027-02-28', '2027-01-20', '2027-02-03', 'USD', 16.000, 151.00, 24.16, 175.16, 0.00, 'unpaid', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Ben Ortiz', 'Freelance', NULL, NULL),
	('0435448b-894b-41fa-a4e4-4db2451c6719', 8, 'INV-00008', '00000000-0000-4000-8000-000000000008', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Hugo Lind', 'Studio 54', NULL, NULL),
	('1f727674-682b-4475-af8d-f6a4d72c9c1f', 9, 'INV-00009', '00000000-0000-4000-8000-000000000010', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Jon Park', 'Fenwick Print', NULL, NULL),
	('067dd868-fcfd-46d0-a58f-e8b5f53ccd3f', 10, 'INV-00010', '00000000-0000-4000-8000-000000000011', '2026-12-01', '2026-12-31', '2026-12-01', '2026-12-15', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Maya Okafor', 'Alder', NULL, NULL),
	('c3f40b6e-3013-42ea-a444-e794b515530d', 12, 'INV-00012', '00000000-0000-4000-8000-000000000002', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 476.00, 76.16, 552.16, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Ana Díaz', 'Freelance', NULL, NULL),
	('48f990a8-3e3e-45d3-ba1a-acaac3e67bcb', 13, 'INV-00013', '00000000-0000-4000-8000-000000000003', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Ben Ortiz', 'Freelance', NULL, NULL),
	('dd7143c8-c92e-4024-9926-ee510c1e4e25', 14, 'INV-00014', '00000000-0000-4000-8000-000000000004', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 470.00, 75.20, 545.20, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Carla Reyes', 'Northlight', NULL, NULL),
	('77560b6c-2222-4885-8136-ee5afde9992b', 15, 'INV-00015', '00000000-0000-4000-8000-000000000005', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Dan Webb', 'Fieldnote', NULL, NULL),
	('004aba69-efde-4650-aa41-056c21e0013d', 16, 'INV-00016', '00000000-0000-4000-8000-000000000006', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 470.00, 75.20, 545.20, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Elif Kaya', 'Faro', NULL, NULL),
	('86738fe4-a78d-4d6a-9517-d929fc6ec1cc', 17, 'INV-00017', '00000000-0000-4000-8000-000000000008', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Hugo Lind', 'Studio 54', NULL, NULL),
	('21028961-c306-4c2a-b521-fbd6766248c6', 18, 'INV-00018', '00000000-0000-4000-8000-000000000010', '2027-01-01', '2027-01-31', '2027-01-02', '2027-01-16', 'USD', 16.000, 150.00, 24.00, 174.00, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Jon Park', 'Fenwick Print', NULL, NULL),
	('1c478d28-723d-4b7a-97b2-268b20827df1', 20, 'INV-00020', '00000000-0000-4000-8000-000000000004', '2027-01-01', '2027-01-05', '2027-01-05', '2027-01-19', 'USD', 16.000, 110.00, 17.60, 127.60, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Carla Reyes', 'Northlight', NULL, NULL),
	('50b50814-2068-47e3-a784-8339e897b8ec', 21, 'INV-00021', '00000000-0000-4000-8000-000000000005', '2027-01-01', '2027-01-05', '2027-01-05', '2027-01-19', 'USD', 16.000, 10.00, 1.60, 11.60, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Dan Webb', 'Fieldnote', NULL, NULL),
	('6f28fe86-52c5-4bd7-9dd0-70fe23b24ae7', 22, 'INV-00022', '00000000-0000-4000-8000-000000000006', '2027-02-01', '2027-02-28', '2027-01-05', '2027-01-19', 'USD', 16.000, 470.00, 75.20, 545.20, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Elif Kaya', 'Faro', NULL, NULL),
	('b393431b-ca8e-4cc6-b49b-37bdc705a198', 23, 'INV-00023', '00000000-0000-4000-8000-000000000008', '2027-01-01', '2027-01-05', '2027-01-05', '2027-01-19', 'USD', 16.000, 5.00, 0.80, 5.80, 0.00, 'overdue', 'Harbor Point Business Center', '48 Wharf Street, Suite 100
Portland, ME 04101', '00-4821735', 'reception@harborpoint.example', '+1 207 555 0100', 'Hugo Lind', 'Studio 54', NULL, NULL);

INSERT INTO public.invoice_lines (id, invoice_id, line_index, description, quantity, unit_price, amount, month, service_code, member_id) VALUES
	('9d84661a-656b-4fbf-8a81-d543dc958057', '86ea5d73-ef36-4fd9-9b43-56405d964f6d', 0, 'Opening balance', 1.00, 99.50, 99.50, NULL, NULL, NULL),
	('bcf9b4db-35a4-4e33-92b0-4c5ba5c9a35f', 'd3d5dd70-1dbc-41c4-82f8-dc7d918c7721', 0, 'Office plan', 1.00, 470.00, 470.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000002'),
	('2206ef3a-3f84-4843-bec9-f51560b36b26', 'ddcd15fb-2495-4b60-ba46-2c5dbd00982a', 0, 'Desk plan', 1.00, 150.00, 150.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000003'),
	('f6913aee-3753-440c-8b50-d40fbd368987', '42052382-c007-4819-a53e-311d877db6eb', 0, 'Office plan', 1.00, 470.00, 470.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000004'),
	('589a0dd8-f05e-46a6-ad12-9445a63729e7', '83b4e6bb-fde0-492f-9d50-3e691e24c95b', 0, 'Desk plan', 1.00, 150.00, 150.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000005'),
	('d26fb8f7-2308-40d9-a6e2-58ab7892d291', '19b2b155-d476-4035-87c6-656abb0cd939', 0, 'Office plan', 1.00, 470.00, 470.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000006'),
	('a3b79727-e060-4340-91b9-5ff152b2e802', '50aaaef2-524d-44d9-b8f6-17cf0ff8b045', 0, 'Desk plan', 1.00, 150.00, 150.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000007'),
	('a1a09adf-e05f-40d1-ad40-86b752a31d39', '0435448b-894b-41fa-a4e4-4db2451c6719', 0, 'Desk plan', 1.00, 150.00, 150.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000008'),
	('72645709-8e59-4696-b935-3ca78166f6b5', '1f727674-682b-4475-af8d-f6a4d72c9c1f', 0, 'Desk plan', 1.00, 150.00, 150.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000010'),
	('e0161255-6ebe-4d4b-8a42-07db279c9c8a', '067dd868-fcfd-46d0-a58f-e8b5f53ccd3f', 0, 'Desk plan', 1.00, 150.00, 150.00, '2026-12-01', NULL, '00000000-0000-4000-8000-000000000011'),
	('89bb3b54-2ef3-4c05-8ce9-39343fb0c8dc', '5635f700-aaa5-49ee-bc36-5c4e1ff304f7', 0, 'Extra copies, December 2026', 160.00, 0.25, 40.00, '2026-12-01', 'copies', '00000000-0000-4000-8000-000000000007'),
	('cff8173b-6bd5-4b9b-aa55-112ceec01ed8', 'c3f40b6e-3013-42ea-a444-e794b515530d', 0, 'Office plan', 1.00, 470.00, 470.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000002'),
	('5ebe2c86-f57c-4a5e-abba-3f95f38fd382', 'c3f40b6e-3013-42ea-a444-e794b515530d', 1, 'Extra copies, December 2026', 60.00, 0.10, 6.00, '2026-12-01', 'copies', '00000000-0000-4000-8000-000000000002'),
	('565e5658-af7f-4494-b8e0-6e2beb9bcebf', '48f990a8-3e3e-45d3-ba1a-acaac3e67bcb', 0, 'Desk plan', 1.00, 150.00, 150.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000003'),
	('2bcf6688-a5f9-4682-bb3d-ae0b0d7901b8', 'dd7143c8-c92e-4024-9926-ee510c1e4e25', 0, 'Office plan', 1.00, 470.00, 470.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000004'),
	('1bf11592-0d4d-4214-9c38-696304b6874e', '77560b6c-2222-4885-8136-ee5afde9992b', 0, 'Desk plan', 1.00, 150.00, 150.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000005'),
	('55b84d1a-81e6-435f-a8ff-892076c90cda', '004aba69-efde-4650-aa41-056c21e0013d', 0, 'Office plan', 1.00, 470.00, 470.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000006'),
	('d39ee83b-71f3-4cdd-99e7-b1cae986c198', '86738fe4-a78d-4d6a-9517-d929fc6ec1cc', 0, 'Desk plan', 1.00, 150.00, 150.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000008'),
	('a7e7d5e1-3a8d-4130-97f2-df4d8865b2e6', '21028961-c306-4c2a-b521-fbd6766248c6', 0, 'Desk plan', 1.00, 150.00, 150.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000010'),
	('754a2abc-1d56-4e11-9c7f-2169a8f5a320', '24f57c7a-0d63-4cfd-a387-be2eef7d1f0c', 0, 'Desk plan', 1.00, 150.00, 150.00, '2027-01-01', NULL, '00000000-0000-4000-8000-000000000011'),
	('32a94de9-f4c1-4f19-a072-ff322bdebf18', '1c478d28-723d-4b7a-97b2-268b20827df1', 0, 'Parking', 2.00, 30.00, 60.00, NULL, NULL, NULL),
	('d7ca46b6-3c78-49a6-bc08-d3d300dbf186', '1c478d28-723d-4b7a-97b2-268b20827df1', 1, 'Extra copies, January 2027', 500.00, 0.10, 50.00, '2027-01-01', 'copies', '00000000-0000-4000-8000-000000000004'),
	('340a034c-e2f7-4d65-9e97-70635426ecc8', '50b50814-2068-47e3-a784-8339e897b8ec', 0, 'Extra copies, January 2027', 40.00, 0.25, 10.00, '2027-01-01', 'copies', '00000000-0000-4000-8000-000000000005'),
	('1514c1bd-f51c-41e8-bd5c-1cd2a23516ed', '6f28fe86-52c5-4bd7-9dd0-70fe23b24ae7', 0, 'Office plan', 1.00, 470.00, 470.00, '2027-02-01', NULL, '00000000-0000-4000-8000-000000000006'),
	('e708e452-ad76-4a7d-b8c1-449be5a706e9', 'b393431b-ca8e-4cc6-b49b-37bdc705a198', 0, 'Extra copies, January 2027', 20.00, 0.25, 5.00, '2027-01-01', 'copies', '00000000-0000-4000-8000-000000000008'),
	('e9a708c8-24f1-4745-bb00-de184f67b8b7', 'cd3007db-3670-4bd1-8288-293a213ccade', 0, 'Office plan', 1.00, 500.00, 500.00, '2027-02-01', NULL, '00000000-0000-4000-8000-000000000002'),
	('59836047-8c62-40a9-abcc-35582fbdbac2', '189fba2d-ba8e-497d-9a32-73ca1e168931', 0, 'Desk plan', 1.00, 150.00, 150.00, '2027-02-01', NULL, '00000000-0000-4000-8000-000000000003'),
	('d4661d45-be20-436f-ab62-7abb28ed0ac1', '189fba2d-ba8e-497d-9a32-73ca1e168931', 1, 'Extra copies, January 2027', 4.00, 0.25, 1.00, '2027-01-01', 'copies', '00000000-0000-4000-8000-000000000003');

INSERT INTO public.notifications (id, member_id, medium, push_title, push_body, deep_link, email_subject, email_body, attached_invoice_id, attempt_count, next_attempt_at, tokens_by_ticket_id, email_address) VALUES
	('48942aea-f912-4933-a8a3-34238737cda8', '00000000-0000-4000-8000-000000000002', 'push', 'New invoice', 'Invoice INV-00024 for $580.00', 'invoices/cd3007db-3670-4bd1-8288-293a213ccade', NULL, NULL, NULL, 1, '2027-01-20 17:01:00+00', NULL, NULL),
	('8160fe99-87b1-4f40-a3c2-c2d8bf93e131', '00000000-0000-4000-8000-000000000002', 'email', NULL, NULL, NULL, 'Invoice INV-00024 for $580.00', 'Hello Ana Díaz,

Your invoice for Feb 1, 2027 – Feb 28, 2027 is attached.

Amount due: $580.00
Due date: Feb 3, 2027
To see how to pay, open Billing in the Portico app.

Harbor Point Business Center', 'cd3007db-3670-4bd1-8288-293a213ccade', 1, '2027-01-20 17:01:00+00', NULL, NULL),
	('fde1f2c7-5c35-482d-8b07-196301d51113', '00000000-0000-4000-8000-000000000003', 'email', NULL, NULL, NULL, 'Invoice INV-00025 for $175.16', 'Hello Ben Ortiz,

Your invoice for Feb 1, 2027 – Feb 28, 2027 is attached.

Amount due: $175.16
Due date: Feb 3, 2027
To see how to pay, open Billing in the Portico app.

Harbor Point Business Center', '189fba2d-ba8e-497d-9a32-73ca1e168931', 1, '2027-01-20 17:01:00+00', NULL, NULL);

INSERT INTO public.payments (id, invoice_id, amount, currency, status, provider_payment_id, failure_reason, created_at, settled_at, method, recheck_until, recorded_by, reversed_at, reversed_by) VALUES
	('2afaf0b5-5ba1-4429-bbff-b45b9e7a134e', 'ddcd15fb-2495-4b60-ba46-2c5dbd00982a', 174.00, 'USD', 'succeeded', NULL, NULL, '2026-12-10 15:10:00+00', '2026-12-10 15:10:00+00', 'cash', NULL, '00000000-0000-4000-8000-000000000001', NULL, NULL),
	('3d6a7b5f-b06d-40ad-bc9a-a712a02e3953', 'ddcd15fb-2495-4b60-ba46-2c5dbd00982a', 174.00, 'USD', 'succeeded', 'ch_3D6A7B', NULL, '2026-12-10 15:00:00+00', '2026-12-10 15:20:00+00', 'card', NULL, NULL, NULL, NULL),
	('b96e2cbd-936c-4351-87e1-da3d2513b5e9', 'd3d5dd70-1dbc-41c4-82f8-dc7d918c7721', 545.20, 'USD', 'succeeded', 'ch_B96E2C', NULL, '2026-12-10 15:20:00+00', '2026-12-10 15:20:00+00', 'card', NULL, NULL, NULL, NULL),
	('269c806e-5e57-4782-95c3-91136232a17a', '42052382-c007-4819-a53e-311d877db6eb', 545.20, 'USD', 'succeeded', NULL, NULL, '2026-12-10 15:20:00+00', '2026-12-10 15:20:00+00', 'cash', NULL, '00000000-0000-4000-8000-000000000001', NULL, NULL),
	('edf23449-e846-4adb-beb5-92826590b9de', '50aaaef2-524d-44d9-b8f6-17cf0ff8b045', 174.00, 'USD', 'succeeded', NULL, NULL, '2026-12-10 15:20:00+00', '2026-12-10 15:20:00+00', 'cash', NULL, '00000000-0000-4000-8000-000000000001', NULL, NULL),
	('df315db0-e1a6-4146-abd9-bac48b2b75c4', '83b4e6bb-fde0-492f-9d50-3e691e24c95b', 100.00, 'USD', 'succeeded', NULL, NULL, '2026-12-10 15:20:00+00', '2026-12-10 15:20:00+00', 'cash', NULL, '00000000-0000-4000-8000-000000000001', NULL, NULL),
	('b3c3c8e3-c3e8-421f-88fa-6dbae0acd0a6', '5635f700-aaa5-49ee-bc36-5c4e1ff304f7', 46.40, 'USD', 'succeeded', NULL, NULL, '2026-12-10 15:20:00+00', '2026-12-10 15:20:00+00', 'cash', NULL, '00000000-0000-4000-8000-000000000001', NULL, NULL),
	('f7edfbf1-b2ce-43ec-8f06-da5c520801dd', '21028961-c306-4c2a-b521-fbd6766248c6', 174.00, 'USD', 'pending', NULL, NULL, '2027-01-20 17:00:00+00', NULL, 'card', NULL, NULL, NULL, NULL);

INSERT INTO public.plan_terms (member_id, start_month, plan_name, monthly_fee, allowances) VALUES
	('00000000-0000-4000-8000-000000000002', '2026-12-01', 'Office', 470.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.10", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000003', '2026-12-01', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000004', '2026-12-01', 'Office', 470.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.10", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000005', '2026-12-01', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000006', '2026-12-01', 'Office', 470.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.10", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000007', '2026-12-01', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000008', '2026-12-01', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000010', '2026-12-01', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000011', '2026-12-01', 'Desk', 150.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "50", "unit_price": "0.25", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000002', '2027-01-01', 'Office', 500.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.20", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000004', '2027-01-01', 'Office', 500.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.20", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000006', '2027-01-01', 'Office', 500.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.20", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]'),
	('00000000-0000-4000-8000-000000000005', '2027-01-01', 'Office', 500.00, '[{"included": "2", "unit_price": "20.00", "service_code": "room_hours"}, {"included": "100", "unit_price": "0.20", "service_code": "copies"}, {"included": "0.00", "unit_price": "0.00", "service_code": "mail_items"}, {"included": "0.00", "unit_price": "0.00", "service_code": "guest_passes"}]');

INSERT INTO public.sessions (id, member_id, expires_at) VALUES
	('5275dd59-3a12-41a9-a520-0e747f748aad', '00000000-0000-4000-8000-000000000001', '2027-03-01 15:00:00+00'),
	('67171f7d-9779-4eda-8e30-b0245326c886', '00000000-0000-4000-8000-000000000002', '2027-03-01 15:00:00+00'),
	('be0f3a79-e055-4377-8245-64ed346b1a7e', '00000000-0000-4000-8000-000000000003', '2027-03-01 15:00:00+00'),
	('ab9c9378-0744-4a49-8951-fe6a15ca4bf9', '00000000-0000-4000-8000-000000000004', '2027-03-01 15:00:00+00'),
	('ae5751ec-bcfa-4ac0-b502-122b824733d6', '00000000-0000-4000-8000-000000000005', '2027-03-01 15:00:00+00'),
	('62bb1e7b-847a-4674-be0c-53d27e15ec51', '00000000-0000-4000-8000-000000000006', '2027-03-01 15:00:00+00'),
	('36fb29b6-344b-44e0-bc3b-aa8bcf19cc1f', '00000000-0000-4000-8000-000000000009', '2027-03-01 15:00:00+00'),
	('7ec6a9c2-f010-47dd-b820-e084a0b0d0d8', '00000000-0000-4000-8000-000000000010', '2027-03-01 15:00:00+00'),
	('2382de89-5510-4226-8df2-668fb4312764', '00000000-0000-4000-8000-000000000011', '2027-03-01 15:00:00+00');

INSERT INTO public.push_tokens (token, session_id) VALUES
	('ExponentPushToken[ana]', '67171f7d-9779-4eda-8e30-b0245326c886');

INSERT INTO public.usage_entries (id, member_id, service_code, quantity, occurred_at, month, source_id, description, recorded_by) VALUES
	('486862e5-4f5d-4f97-9a6e-731713924925', '00000000-0000-4000-8000-000000000002', 'copies', 160.00, '2026-12-10 15:20:00+00', '2026-12-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('6547ead8-822b-4b90-adfd-93604d23d6c7', '00000000-0000-4000-8000-000000000007', 'copies', 30.00, '2026-12-10 15:20:00+00', '2026-12-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('12f8bd42-0524-43fc-a068-fd2bfb08ba64', '00000000-0000-4000-8000-000000000004', 'copies', 600.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('83ec545d-7b97-4f60-b982-c1c1937ba774', '00000000-0000-4000-8000-000000000005', 'copies', 90.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('ebaa1245-926d-46b7-bcba-92ee87de3aea', '00000000-0000-4000-8000-000000000008', 'copies', 70.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('64974cf2-a332-4633-bffa-402310b7f1db', '00000000-0000-4000-8000-000000000009', 'copies', 40.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('823caeac-f593-4868-83f2-be2bcdbf080e', '00000000-0000-4000-8000-000000000010', 'copies', 62.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('a2663542-f696-4f20-b750-ae433375404e', '00000000-0000-4000-8000-000000000006', 'copies', 130.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('06bf8d99-6abc-4d9c-b806-4619d8a6d0e7', '00000000-0000-4000-8000-000000000003', 'copies', 54.00, '2027-01-05 15:00:00+00', '2027-01-01', NULL, NULL, '00000000-0000-4000-8000-000000000001'),
	('2b12efb8-b4ed-458a-89c5-4a8a49b9ad62', '00000000-0000-4000-8000-000000000011', 'room_hours', 3.50, '2027-01-06 14:00:00+00', '2027-01-01', '9a10dddf-7e92-4b79-b7a3-d5c221058998', 'Planning · Studio', NULL);
