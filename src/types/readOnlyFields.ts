// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export const READ_ONLY_FIELDS: Record<string, string[]> = {
  "setting": [
    "ownerUserId",
    "createdAt"
  ],
  "child": [
    "updatedAt"
  ],
  "guardian": [
    "userId",
    "inviteStatus",
    "inviteExpiresAt",
    "inviteFailedAt"
  ],
  "attendance": [
    "recordedBy",
    "invoiceId"
  ],
  "absence": [
    "reportedByUserId",
    "reportedByName",
    "reportedAt"
  ],
  "invoice": [
    "sentRevision",
    "number",
    "childName",
    "provider",
    "sentAt",
    "dueDate",
    "paidPence",
    "paidAt",
    "paymentMethod",
    "events"
  ],
  "payment": [
    "refundDuePence",
    "sequence"
  ],
  "medicinePermission": [
    "withdrawnByName"
  ],
  "medicineDose": [
    "flag"
  ],
  "signature": [
    "isDrawingWithheld"
  ],
  "message": [
    "sequence"
  ]
};
