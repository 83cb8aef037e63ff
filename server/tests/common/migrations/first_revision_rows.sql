-- One row in every table of revision 0001. All rows share one id, so each foreign key is that id.
INSERT INTO center (id, name, time_zone, currency, tax_percent, payment_terms_days, last_invoice_sequence)
VALUES (1, 'Harbor Point', 'America/New_York', 'USD', 16, 14, 1);
INSERT INTO photos (id, content, thumbnail) VALUES ('$id', 'content', 'thumbnail');
INSERT INTO plans (id, name, monthly_fee, allowances) VALUES ('$id', 'Private Office', 470, '[]');
INSERT INTO members (id, email, name, company, role, photo_id, plan_id, sort_name, search_text, created_at)
VALUES ('$id', 'ana@example.com', 'Ana Díaz', 'Northlight', 'staff', '$id', '$id', 'ana diaz', 'ana diaz northlight', '2027-01-01Z');
INSERT INTO plan_terms (member_id, start_month, plan_name, monthly_fee, allowances)
VALUES ('$id', '2027-01-01', 'Private Office', 470, '[]');

INSERT INTO sign_in_codes (id, email, code_hash, created_at, failed_attempt_count, is_used, is_mailed_to_unregistered)
VALUES ('$id', 'ana@example.com', 'hash', '2027-01-01Z', 0, true, false);
INSERT INTO sessions (id, member_id, expires_at) VALUES ('$id', '$id', timestamptz '2027-01-01Z' + interval '90 days');
INSERT INTO push_tokens (token, session_id) VALUES ('ExponentPushToken[ana]', '$id');
INSERT INTO idempotency_records (member_id, path, key, request_hash, response_body, created_at)
VALUES ('$id', '/bookings', 'key', 'hash', '{}', '2027-01-20Z');

INSERT INTO rooms (id, name, capacity, amenities) VALUES ('$id', 'Studio', 6, '{Screen}');
INSERT INTO bookings (id, room_id, member_id, title, start, "end", status, hours)
VALUES ('$id', '$id', '$id', 'Planning', '2027-01-21 15:00Z', '2027-01-21 16:00Z', 'confirmed', 1);
INSERT INTO usage_entries (id, member_id, service_code, quantity, occurred_at, month, source_id)
VALUES ('$id', '$id', 'room_hours', 1, '2027-01-21 15:00Z', '2027-01-01', '$id');

INSERT INTO invoices (
    id, sequence, number, member_id, period_start, period_end, issued_at, due_date, currency,
    tax_percent, subtotal, tax, total, paid_amount, status, issuer_name, bill_to_name, bill_to_company
) VALUES (
    '$id', 1, 'INV-00001', '$id', '2027-01-01', '2027-01-31', '2027-01-01', '2027-01-15', 'USD',
    16, 100, 16, 116, 116, 'paid', 'Harbor Point', 'Ana Díaz', 'Northlight'
);
INSERT INTO invoice_lines (id, invoice_id, line_index, description, quantity, unit_price, amount)
VALUES ('$id', '$id', 0, 'Desk rent', 2, 50, 100);
INSERT INTO payments (id, invoice_id, amount, currency, status, created_at, settled_at)
VALUES ('$id', '$id', 116, 'USD', 'succeeded', '2027-01-02Z', '2027-01-02Z');

INSERT INTO phone_messages (id, member_id, caller_name, text, received_at, read, logged_by)
VALUES ('$id', '$id', 'Marcus Webb', 'Please call back.', '2027-01-05Z', false, '$id');
INSERT INTO mail_notices (id, member_id, type, sender, received_at, status, collected_at, read, logged_by)
VALUES ('$id', '$id', 'package', 'Café Fenwick', '2027-01-05Z', 'collected', '2027-01-06Z', true, '$id');
INSERT INTO notifications (id, member_id, medium, email_subject, email_body, attempt_count, next_attempt_at)
VALUES ('$id', '$id', 'email', 'Your invoice', 'It is attached.', 0, '2027-01-20Z');
