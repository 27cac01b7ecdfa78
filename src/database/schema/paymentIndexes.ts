export const REFUND_DUE_CONDITION = `data ->> 'refundDuePence' > 0 AND data ->> 'refundedOn' IS NULL`;

export const CREATE_PAYMENT_INDEXES = `
  CREATE INDEX payments_by_invoice ON records (data ->> 'invoiceId') WHERE entity = 'payment';
  CREATE INDEX payments_with_refund_due ON records (date) WHERE entity = 'payment' AND ${REFUND_DUE_CONDITION};
`;
