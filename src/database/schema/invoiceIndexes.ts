/** The digits of an invoice's number. A draft that has not synced has none, and sorts as the newest. */
export const INVOICE_SEQUENCE = `coalesce(CAST(substr(data ->> 'number', 5) AS INTEGER), 99999999)`;

export const CREATE_INVOICE_INDEXES = `
  CREATE INDEX invoices_by_number ON records (${INVOICE_SEQUENCE}, child_id) WHERE entity = 'invoice';
  CREATE INDEX invoices_by_status ON records (data ->> 'status', ${INVOICE_SEQUENCE}, child_id) WHERE entity = 'invoice';
  CREATE INDEX invoices_by_child ON records (child_id, ${INVOICE_SEQUENCE}) WHERE entity = 'invoice';
  CREATE INDEX unbilled_attendance ON records (child_id, date)
    WHERE entity = 'attendance' AND data ->> 'invoiceId' IS NULL
`;
