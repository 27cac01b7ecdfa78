openapi: 3.0.3
info:
  title: Wellies API
  version: 1.0.0
  description: |
    The source of the server's and the app's types. Records travel through `/sync`; `RecordCatalog` and
    `ParentRecordCatalog` name the schema of each entity for each role. A `readOnly` property is set by the server, is
    absent until then, and is refused in a mutation. An entity's array or object property is stored in a jsonb column,
    which its `serializer:json` tag declares.
security:
  - bearerAuth: []
paths:
  /health/live:
    get:
      operationId: getLiveness
      tags: [health]
      summary: 'Reports that the process is running.'
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /health/ready:
    get:
      operationId: getReadiness
      tags: [health]
      summary: 'Reports that PostgreSQL is reachable.'
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: 'Creates an account. Its token can only create a setting or redeem an invitation.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: "Returns a token for the account's most recently used membership."
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/renew:
    post:
      operationId: renewSession
      x-accepts-expired-token: true
      tags: [auth]
      summary: 'Returns a new token, optionally for another membership. Accepts a token for 400 days after its expiry.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RenewSessionRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: 'Revokes the token.'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /settings:
    post:
      operationId: createSetting
      tags: [auth]
      summary: 'Creates a setting owned by the caller. Repeating the same id returns the same membership.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateSettingRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/invite:
    post:
      operationId: inviteGuardian
      tags: [invitations]
      summary: 'Mails a single-use code to a guardian and cancels any earlier code.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GuardianReference' } } }
      responses:
        '200': { $ref: '#/components/responses/ChangedRecords' }
        default: { $ref: '#/components/responses/Error' }
  /auth/revoke-invite:
    post:
      operationId: revokeGuardian
      tags: [invitations]
      summary: "Cancels a guardian's code and revokes their membership."
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GuardianReference' } } }
      responses:
        '200': { $ref: '#/components/responses/ChangedRecords' }
        default: { $ref: '#/components/responses/Error' }
  /auth/accept-invite:
    post:
      operationId: acceptInvitation
      tags: [invitations]
      summary: "Redeems a code for the caller's account. A retry by the same account returns the same membership."
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptInvitationRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: 'Mails a reset code. The reply is the same for an unknown address.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      tags: [account]
      summary: 'Sets a password with a reset code and revokes every other token.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResetPasswordRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/change-password:
    post:
      operationId: changePassword
      tags: [account]
      summary: 'Changes the password and revokes every other token.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/delete-account:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: 'Erases the account and any setting that it owns.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteAccountRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /export.zip:
    get:
      operationId: exportSetting
      tags: [export]
      summary: 'Streams every record, photo and invoice PDF of the setting.'
      responses:
        '200':
          description: OK
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: pullChanges
      tags: [sync]
      summary: 'Returns the next page of changes that the caller may see.'
      parameters:
        - {
            name: since,
            in: query,
            description: The cursor of the previous page.,
            schema: { type: string, maxLength: 512 },
          }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PullResponse' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pushMutations
      tags: [sync]
      summary: 'Applies ordered mutations and returns one result for each. Applied and rejected are final for a mutationId.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PushResponse' } } }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/send:
    post:
      operationId: sendInvoice
      tags: [invoices]
      summary: 'Sends a draft. A retry sends no second mail.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200': { $ref: '#/components/responses/ChangedRecords' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/resend:
    post:
      operationId: resendInvoice
      tags: [invoices]
      summary: 'Mails a sent invoice again, once for each requestId.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdempotentRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/ChangedRecords' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/void:
    post:
      operationId: voidInvoice
      tags: [invoices]
      summary: 'Voids an invoice without payments and releases its attendance.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200': { $ref: '#/components/responses/ChangedRecords' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/pdf:
    get:
      operationId: getInvoicePdf
      tags: [invoices]
      summary: 'Renders the invoice.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/pay:
    post:
      operationId: createCheckout
      tags: [payments]
      summary: "Returns the invoice's open card checkout, creating one if needed."
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Checkout' } } }
        default: { $ref: '#/components/responses/Error' }
  /checkouts/{id}:
    get:
      operationId: getCheckout
      tags: [payments]
      summary: 'Returns the state of a card checkout, after asking the provider about one that is not settled.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Checkout' } } }
        default: { $ref: '#/components/responses/Error' }
  /card-confirmations:
    post:
      operationId: confirmCheckout
      x-max-body-bytes: 65536
      tags: [payments]
      summary: "Receives the card provider's signed statement of a checkout's outcome. A repeat changes nothing."
      security: []
      parameters:
        - { name: X-Signature, in: header, description: The HMAC-SHA256 of the body., schema: { type: string } }
      requestBody:
        required: true
        description: JSON, declared as bytes because the signature covers them exactly.
        content: { '*/*': { schema: { type: string, format: binary } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/receipt:
    get:
      operationId: getReceiptPdf
      tags: [payments]
      summary: 'Renders the receipt of a payment.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /photos:
    post:
      operationId: uploadPhoto
      x-max-body-bytes: 10485760
      tags: [photos]
      summary: 'Stores a JPEG or PNG for a record that lists its id. A retry stores nothing twice.'
      parameters:
        - { name: id, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: ownerEntity, in: query, required: true, schema: { $ref: '#/components/schemas/PhotoOwnerEntity' } }
        - { name: ownerId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '200': { $ref: '#/components/responses/ChangedRecords' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: downloadPhoto
      tags: [photos]
      summary: 'Returns a photo if the caller may see its record.'
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/pdf:
    post:
      operationId: renderReportPdf
      x-max-body-bytes: 4194304
      tags: [reports]
      summary: 'Lays out a report for the childminder. Beyond 1,000 pages or 300 photos it answers request_too_large.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
      responses:
        '200':
          description: OK
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    RecordId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  responses:
    Error:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    Session:
      description: OK
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    ChangedRecords:
      description: OK
      content: { application/json: { schema: { $ref: '#/components/schemas/ChangedRecords' } } }
  schemas:
    # Scalars
    Id: { type: string, format: uuid }
    LocalDate:
      type: string
      format: date
      description: A date in Europe/London.
      x-go-type: datetime.Date
      x-go-type-import: { path: wellies/server/internal/datetime }
    LocalTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', description: 'HH:mm in Europe/London.' }
    Timestamp:
      type: string
      format: date-time
      description: 'UTC with milliseconds, so that timestamps sort as text.'
      x-go-type: datetime.Timestamp
      x-go-type-import: { path: wellies/server/internal/datetime }
    Name: { type: string, minLength: 1, maxLength: 60 }
    ShortText: { type: string, maxLength: 200 }
    FreeText: { type: string, maxLength: 5000 }
    Email: { type: string, minLength: 3, maxLength: 254 }
    Phone: { type: string, maxLength: 30 }
    Password: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
    Pence: { type: integer, minimum: -100000000, maximum: 100000000 }
    RatePence: { type: integer, minimum: 0, maximum: 10000 }
    FeePence: { type: integer, minimum: 0, maximum: 100000 }
    PaymentTermsDays: { type: integer, minimum: 0, maximum: 90 }
    Capacity: { type: integer, minimum: 1, maximum: 12 }
    Weekday: { type: integer, minimum: 1, maximum: 7 }
    Nation: { type: string, enum: [england, scotland, wales, northernIreland] }
    Role: { type: string, enum: [childminder, parent] }

    # Errors
    ErrorCode:
      {
        type: string,
        enum:
          [
            internal_error,
            service_unavailable,
            invalid_request,
            request_too_large,
            not_found,
            forbidden,
            field_forbidden,
            record_deleted,
            record_exists,
            record_in_use,
            missing_reference,
            invalid_cursor,
            database_restored,
            unauthenticated,
            token_expired,
            membership_revoked,
            membership_required,
            invalid_credentials,
            email_taken,
            too_many_attempts,
            invalid_code,
            already_member,
            child_is_in,
            child_has_records,
            attendance_already_open,
            attendance_overlap,
            attendance_in_future,
            attendance_invoiced,
            check_out_before_check_in,
            end_before_start,
            contract_overlap,
            contract_over_invoiced_attendance,
            absence_in_past,
            invoice_not_draft,
            invoice_not_sent,
            invoice_paid,
            invoice_has_payments,
            invoice_empty,
            invoice_negative,
            invoice_outdated,
            invoice_adjusted,
            invoice_no_recipients,
            payment_not_reversible,
            payment_in_future,
            refund_not_due,
            card_unavailable,
            provider_unavailable,
            invalid_signature,
            record_signed,
            signature_outdated,
            observation_shared,
            photo_consent_required,
            photo_limit_reached,
            photo_too_large,
            photo_unsupported,
          ],
      }
    ErrorBody:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app maps code to text for users. }
        fields:
          { type: object, description: The reason for each refused field., additionalProperties: { type: string } }
        conflictingRecordId: { $ref: '#/components/schemas/Id' }

    # Accounts
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    User:
      type: object
      additionalProperties: false
      required: [id, email]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
    Membership:
      type: object
      additionalProperties: false
      required: [id, settingId, settingName, role, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        settingId: { $ref: '#/components/schemas/Id' }
        settingName: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { $ref: '#/components/schemas/Name' }
    Session:
      type: object
      additionalProperties: false
      required: [token, user, membership, memberships]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        membership: { allOf: [{ $ref: '#/components/schemas/Membership' }], nullable: true }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    RenewSessionRequest:
      type: object
      additionalProperties: false
      properties:
        membershipId: { $ref: '#/components/schemas/Id' }
    CreateSettingRequest:
      type: object
      additionalProperties: false
      required: [id, name, ownerName, regNumber, nation, defaultRatePence, lateFeePence, paymentTermsDays, capacity]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        ownerName: { $ref: '#/components/schemas/Name' }
        regNumber: { $ref: '#/components/schemas/ShortText' }
        nation: { $ref: '#/components/schemas/Nation' }
        defaultRatePence: { $ref: '#/components/schemas/RatePence' }
        lateFeePence: { $ref: '#/components/schemas/FeePence' }
        paymentTermsDays: { $ref: '#/components/schemas/PaymentTermsDays' }
        capacity: { $ref: '#/components/schemas/Capacity' }
    GuardianReference:
      type: object
      additionalProperties: false
      required: [guardianId]
      properties:
        guardianId: { $ref: '#/components/schemas/Id' }
    SingleUseCode:
      { type: string, minLength: 1, maxLength: 40, description: 'Letter case, spaces and hyphens are ignored.' }
    AcceptInvitationRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/SingleUseCode' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    ResetPasswordRequest:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/SingleUseCode' }
        password: { $ref: '#/components/schemas/Password' }
    ChangePasswordRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    DeleteAccountRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    IdempotentRequest:
      type: object
      additionalProperties: false
      required: [requestId]
      properties:
        requestId: { $ref: '#/components/schemas/Id' }

    # Sync
    RecordCatalog:
      type: object
      description: 'The schema of each entity that a childminder receives.'
      additionalProperties: false
      required:
        [
          setting,
          child,
          guardian,
          guardianLink,
          attendance,
          auditEntry,
          ownChild,
          invoice,
          payment,
          observation,
          comment,
          acknowledgement,
          childProfile,
          contact,
          accident,
          medicinePermission,
          medicineDose,
          signature,
          correction,
          photo,
          message,
          readMark,
          contract,
          councilPayment,
          term,
          closure,
          absence,
          extraBooking,
          diaryEntry,
          progressCheck,
          renewal,
          expense,
          otherIncome,
          journey,
          regularJourney,
          taxYearOptions,
          refund,
        ]
      properties:
        setting: { $ref: '#/components/schemas/Setting' }
        child: { $ref: '#/components/schemas/Child' }
        guardian: { $ref: '#/components/schemas/Guardian' }
        guardianLink: { $ref: '#/components/schemas/GuardianLink' }
        attendance: { $ref: '#/components/schemas/Attendance' }
        auditEntry: { $ref: '#/components/schemas/AuditEntry' }
        ownChild: { $ref: '#/components/schemas/OwnChild' }
        contract: { $ref: '#/components/schemas/Contract' }
        councilPayment: { $ref: '#/components/schemas/CouncilPayment' }
        term: { $ref: '#/components/schemas/Term' }
        closure: { $ref: '#/components/schemas/Closure' }
        absence: { $ref: '#/components/schemas/Absence' }
        extraBooking: { $ref: '#/components/schemas/ExtraBooking' }
        refund: { $ref: '#/components/schemas/Refund' }
        invoice: { $ref: '#/components/schemas/Invoice' }
        payment: { $ref: '#/components/schemas/Payment' }
        observation: { $ref: '#/components/schemas/Observation' }
        comment: { $ref: '#/components/schemas/Comment' }
        acknowledgement: { $ref: '#/components/schemas/Acknowledgement' }
        childProfile: { $ref: '#/components/schemas/ChildProfile' }
        contact: { $ref: '#/components/schemas/Contact' }
        accident: { $ref: '#/components/schemas/Accident' }
        medicinePermission: { $ref: '#/components/schemas/MedicinePermission' }
        medicineDose: { $ref: '#/components/schemas/MedicineDose' }
        signature: { $ref: '#/components/schemas/Signature' }
        correction: { $ref: '#/components/schemas/Correction' }
        photo: { $ref: '#/components/schemas/Photo' }
        message: { $ref: '#/components/schemas/Message' }
        readMark: { $ref: '#/components/schemas/ReadMark' }
        diaryEntry: { $ref: '#/components/schemas/DiaryEntry' }
        progressCheck: { $ref: '#/components/schemas/ProgressCheck' }
        renewal: { $ref: '#/components/schemas/Renewal' }
        expense: { $ref: '#/components/schemas/Expense' }
        otherIncome: { $ref: '#/components/schemas/OtherIncome' }
        journey: { $ref: '#/components/schemas/Journey' }
        regularJourney: { $ref: '#/components/schemas/RegularJourney' }
        taxYearOptions: { $ref: '#/components/schemas/TaxYearOptions' }
    ParentRecordCatalog:
      type: object
      description: 'The schema of each entity that a parent receives.'
      additionalProperties: false
      required:
        [
          setting,
          child,
          guardian,
          guardianLink,
          attendance,
          invoice,
          payment,
          observation,
          comment,
          acknowledgement,
          accident,
          medicinePermission,
          medicineDose,
          signature,
          correction,
          photo,
          message,
          readMark,
          contract,
          term,
          closure,
          absence,
          extraBooking,
          diaryEntry,
          progressCheck,
        ]
      properties:
        setting: { $ref: '#/components/schemas/ParentSetting' }
        child: { $ref: '#/components/schemas/ParentChild' }
        guardian: { $ref: '#/components/schemas/ParentGuardian' }
        guardianLink: { $ref: '#/components/schemas/ParentGuardianLink' }
        attendance: { $ref: '#/components/schemas/ParentAttendance' }
        contract: { $ref: '#/components/schemas/ParentContract' }
        term: { $ref: '#/components/schemas/Term' }
        closure: { $ref: '#/components/schemas/Closure' }
        absence: { $ref: '#/components/schemas/Absence' }
        extraBooking: { $ref: '#/components/schemas/ExtraBooking' }
        invoice: { $ref: '#/components/schemas/ParentInvoice' }
        payment: { $ref: '#/components/schemas/ParentPayment' }
        observation: { $ref: '#/components/schemas/Observation' }
        comment: { $ref: '#/components/schemas/Comment' }
        acknowledgement: { $ref: '#/components/schemas/Acknowledgement' }
        accident: { $ref: '#/components/schemas/ParentAccident' }
        medicinePermission: { $ref: '#/components/schemas/MedicinePermission' }
        medicineDose: { $ref: '#/components/schemas/MedicineDose' }
        signature: { $ref: '#/components/schemas/Signature' }
        correction: { $ref: '#/components/schemas/Correction' }
        photo: { $ref: '#/components/schemas/Photo' }
        message: { $ref: '#/components/schemas/Message' }
        readMark: { $ref: '#/components/schemas/ReadMark' }
        diaryEntry: { $ref: '#/components/schemas/DiaryEntry' }
        progressCheck: { $ref: '#/components/schemas/ProgressCheck' }
    RecordFields: { type: object, additionalProperties: true, x-go-type: json.RawMessage }
    SyncRecord:
      type: object
      additionalProperties: false
      required: [entity, id, revision, fields]
      properties:
        entity: { type: string }
        id: { $ref: '#/components/schemas/Id' }
        revision: { type: integer, format: int64 }
        fields:
          {
            allOf: [{ $ref: '#/components/schemas/RecordFields' }],
            nullable: true,
            x-go-type-skip-optional-pointer: true,
            description: 'The whole record, including its id. Null if it was deleted or is no longer visible.',
          }
    ChangedRecords:
      type: object
      additionalProperties: false
      required: [records]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/SyncRecord' } }
    MutationOperation: { type: string, enum: [create, update, delete] }
    Mutation:
      type: object
      additionalProperties: false
      required: [mutationId, entity, recordId, operation, fields]
      properties:
        mutationId: { $ref: '#/components/schemas/Id' }
        entity: { type: string, maxLength: 60 }
        recordId: { $ref: '#/components/schemas/Id' }
        operation: { $ref: '#/components/schemas/MutationOperation' }
        fields: { $ref: '#/components/schemas/RecordFields' }
    PushRequest:
      type: object
      additionalProperties: false
      required: [mutations]
      properties:
        mutations: { type: array, items: { $ref: '#/components/schemas/Mutation' }, minItems: 1, maxItems: 200 }
        cursor:
          type: string
          maxLength: 512
          description: The device's pull cursor. One from before a restore is refused with database_restored.
    MutationStatus: { type: string, enum: [applied, rejected, blocked] }
    MutationResult:
      type: object
      additionalProperties: false
      required: [mutationId, status]
      properties:
        mutationId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/MutationStatus' }
        record: { $ref: '#/components/schemas/SyncRecord' }
        error: { $ref: '#/components/schemas/ErrorBody' }
    PushResponse:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/MutationResult' } }
    ResetReason: { type: string, enum: [accessChanged, databaseRestored] }
    PullResponse:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore, hasRecentRecords]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/SyncRecord' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        hasRecentRecords:
          {
            type: boolean,
            description: False until a full pull has delivered the undated records and the last 60 days.,
          }
        totalCount: { type: integer, description: The number of records in a full pull. Sent with its first page. }
        reset:
          {
            allOf: [{ $ref: '#/components/schemas/ResetReason' }],
            description: The cursor was stale and this is the first page of a full pull.,
          }
        backupRevision:
          type: integer
          format: int64
          description: Sent with databaseRestored. The database has lost the revisions above it that the device saw.

    # Setting
    Setting:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          ownerName,
          regNumber,
          nation,
          defaultRatePence,
          lateFeePence,
          paymentTermsDays,
          capacity,
          address,
          phone,
          bankAccountName,
          bankSortCode,
          bankAccountNumber,
          merchantId,
          remindersEnabled,
          invoiceCounter,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        ownerName: { $ref: '#/components/schemas/Name' }
        regNumber: { $ref: '#/components/schemas/ShortText' }
        nation: { $ref: '#/components/schemas/Nation' }
        defaultRatePence: { $ref: '#/components/schemas/RatePence' }
        lateFeePence: { $ref: '#/components/schemas/FeePence' }
        paymentTermsDays: { $ref: '#/components/schemas/PaymentTermsDays' }
        capacity: { $ref: '#/components/schemas/Capacity' }
        address: { type: string, maxLength: 300 }
        phone: { $ref: '#/components/schemas/Phone' }
        bankAccountName: { $ref: '#/components/schemas/ShortText' }
        bankSortCode: { type: string, pattern: '^([0-9]{6})?$' }
        bankAccountNumber: { type: string, pattern: '^([0-9]{8})?$' }
        merchantId: { $ref: '#/components/schemas/ShortText' }
        remindersEnabled: { type: boolean }
        ratioLimits:
          type: array
          description: The limits that the childminder changed from the guidance of their nation.
          items: { $ref: '#/components/schemas/RatioLimit' }
          maxItems: 28
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        invoiceCounter:
          {
            type: integer,
            minimum: 0,
            maximum: 9999999,
            description: The last invoice number used. An update can only raise it.,
          }
        ownerUserId: { allOf: [{ $ref: '#/components/schemas/Id' }], readOnly: true }
        createdAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], readOnly: true }
    ParentSetting:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          ownerName,
          ownerUserId,
          regNumber,
          nation,
          address,
          phone,
          bankAccountName,
          bankSortCode,
          bankAccountNumber,
          acceptsCards,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        ownerName: { $ref: '#/components/schemas/Name' }
        ownerUserId: { $ref: '#/components/schemas/Id' }
        regNumber: { $ref: '#/components/schemas/ShortText' }
        nation: { $ref: '#/components/schemas/Nation' }
        address: { type: string, maxLength: 300 }
        phone: { $ref: '#/components/schemas/Phone' }
        bankAccountName: { $ref: '#/components/schemas/ShortText' }
        bankSortCode: { type: string, pattern: '^([0-9]{6})?$' }
        bankAccountNumber: { type: string, pattern: '^([0-9]{8})?$' }
        acceptsCards: { type: boolean }
    AuditAction:
      { type: string, enum: [capacityOverride, ratioOverride, attendanceEdited, attendanceRemoved, paymentReversed] }
    AuditEntry:
      type: object
      description: 'Append-only. The app creates overrides; the server creates the rest.'
      additionalProperties: false
      required: [id, action, childId, date, occurredAt, actorName, details]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/AuditAction' }
        childId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        date: { $ref: '#/components/schemas/LocalDate' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        actorName: { $ref: '#/components/schemas/Name' }
        details:
          allOf: [{ $ref: '#/components/schemas/AuditDetails' }]
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
    AuditDetails:
      type: object
      additionalProperties: false
      properties:
        childName: { $ref: '#/components/schemas/ShortText' }
        headCount: { type: integer }
        capacity: { type: integer }
        ratioBreaches: { type: array, items: { $ref: '#/components/schemas/RatioCount' }, maxItems: 7 }
        ratioException: { $ref: '#/components/schemas/RatioException' }
        previousCheckIn: { $ref: '#/components/schemas/Timestamp' }
        previousCheckOut: { $ref: '#/components/schemas/Timestamp' }
        checkIn: { $ref: '#/components/schemas/Timestamp' }
        checkOut: { $ref: '#/components/schemas/Timestamp' }
        invoiceNumber: { $ref: '#/components/schemas/ShortText' }
        amountPence: { $ref: '#/components/schemas/Pence' }

    # Ratios
    AgeGroup: { type: string, enum: [underOne, underFive, young, preSchool, underEight, underTwelve, underSixteen] }
    RatioException: { type: string, enum: [siblings, ownChild, continuityOfCare] }
    RatioMaximum: { type: integer, minimum: 0, maximum: 20 }
    RatioLimit:
      type: object
      additionalProperties: false
      required: [nation, ageGroup, maximum]
      properties:
        nation: { $ref: '#/components/schemas/Nation' }
        ageGroup: { $ref: '#/components/schemas/AgeGroup' }
        maximum: { $ref: '#/components/schemas/RatioMaximum' }
    RatioCount:
      type: object
      additionalProperties: false
      required: [ageGroup, childCount, maximum]
      properties:
        ageGroup: { $ref: '#/components/schemas/AgeGroup' }
        childCount: { type: integer }
        maximum: { $ref: '#/components/schemas/RatioMaximum' }
    OwnChild:
      type: object
      description: A child of the childminder's own, who counts towards ratios while in her care.
      additionalProperties: false
      required: [id, firstName, dob, schoolStartDate, isAlwaysPresent, bookings, isPresentInHolidays]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        firstName: { $ref: '#/components/schemas/Name' }
        dob: { $ref: '#/components/schemas/LocalDate' }
        schoolStartDate: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        isAlwaysPresent: { type: boolean }
        bookings:
          type: array
          description: The weekly times in her care, unless isAlwaysPresent.
          items: { $ref: '#/components/schemas/Booking' }
          maxItems: 42
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        isPresentInHolidays: { type: boolean, description: In her care all day outside term dates. }

    # Children
    TimeRange:
      type: object
      additionalProperties: false
      required: [start, end]
      properties:
        start: { $ref: '#/components/schemas/LocalTime' }
        end: { $ref: '#/components/schemas/LocalTime' }
    Booking:
      type: object
      additionalProperties: false
      required: [weekday, start, end]
      properties:
        weekday: { $ref: '#/components/schemas/Weekday' }
        start: { $ref: '#/components/schemas/LocalTime' }
        end: { $ref: '#/components/schemas/LocalTime' }
    Child:
      type: object
      additionalProperties: false
      required:
        [id, firstName, lastName, dob, allergies, medicalNotes, photoConsent, ratePenceOverride, bookings, archived]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        firstName: { $ref: '#/components/schemas/Name' }
        lastName: { $ref: '#/components/schemas/Name' }
        dob: { $ref: '#/components/schemas/LocalDate' }
        allergies: { $ref: '#/components/schemas/FreeText' }
        medicalNotes: { $ref: '#/components/schemas/FreeText' }
        photoConsent: { type: boolean }
        schoolStartDate: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        ratePenceOverride: { allOf: [{ $ref: '#/components/schemas/RatePence' }], nullable: true }
        bookings:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
          maxItems: 42
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        archived: { type: boolean }
        updatedAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], readOnly: true }
    ParentChild:
      type: object
      additionalProperties: false
      required: [id, firstName, lastName, dob, allergies, photoConsent, bookings, archived]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        firstName: { $ref: '#/components/schemas/Name' }
        lastName: { $ref: '#/components/schemas/Name' }
        dob: { $ref: '#/components/schemas/LocalDate' }
        allergies: { $ref: '#/components/schemas/FreeText' }
        photoConsent: { type: boolean }
        bookings: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        archived: { type: boolean }
    InviteStatus: { type: string, enum: [none, invited, joined] }
    Guardian:
      type: object
      additionalProperties: false
      required: [id, name, email, phone, relationship]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { $ref: '#/components/schemas/Phone' }
        relationship: { type: string, maxLength: 60 }
        userId: { allOf: [{ $ref: '#/components/schemas/Id' }], readOnly: true }
        inviteStatus: { allOf: [{ $ref: '#/components/schemas/InviteStatus' }], readOnly: true }
        inviteExpiresAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], readOnly: true }
        inviteFailedAt:
          description: When delivery of the current code's mail failed permanently.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
          readOnly: true
    PaymentReference:
      type: object
      additionalProperties: false
      required: [childId, reference]
      properties:
        childId: { $ref: '#/components/schemas/Id' }
        reference: { $ref: '#/components/schemas/ShortText' }
    ParentGuardian:
      type: object
      description: "The caller's own guardian record."
      additionalProperties: false
      required: [id, name, email, phone, paymentReferences]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        phone: { $ref: '#/components/schemas/Phone' }
        paymentReferences: { type: array, items: { $ref: '#/components/schemas/PaymentReference' } }
    GuardianLink:
      type: object
      additionalProperties: false
      required: [id, childId, guardianId, receivesInvoices, paymentReference]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        guardianId: { $ref: '#/components/schemas/Id' }
        receivesInvoices: { type: boolean }
        paymentReference:
          { type: string, maxLength: 40, description: The guardian's Tax-Free Childcare reference for this child. }
    ParentGuardianLink:
      type: object
      description: "A reader of the child's thread. Sent only while that guardian has joined."
      additionalProperties: false
      required: [id, childId, userId, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }

    # Attendance
    Attendance:
      type: object
      description: 'ratePence, lateFeePence and bookings are copies of the terms that applied on date.'
      additionalProperties: false
      required: [id, childId, date, checkIn, checkOut, late, collectedBy, ratePence, lateFeePence, bookings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        checkIn: { $ref: '#/components/schemas/Timestamp' }
        checkOut: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], nullable: true }
        late: { type: boolean }
        collectedBy: { $ref: '#/components/schemas/ShortText' }
        ratePence: { $ref: '#/components/schemas/RatePence' }
        lateFeePence: { $ref: '#/components/schemas/FeePence' }
        bookings:
          type: array
          items: { $ref: '#/components/schemas/TimeRange' }
          maxItems: 42
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        recordedBy: { allOf: [{ $ref: '#/components/schemas/Id' }], readOnly: true }
        invoiceId: { allOf: [{ $ref: '#/components/schemas/Id' }], readOnly: true }
    ParentAttendance:
      type: object
      additionalProperties: false
      required: [id, childId, date, checkIn, checkOut, bookings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        checkIn: { $ref: '#/components/schemas/Timestamp' }
        checkOut: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], nullable: true }
        bookings: { type: array, items: { $ref: '#/components/schemas/TimeRange' } }

    # Contracts and the schedule
    BookingWeeks: { type: string, enum: [all, term, holiday] }
    FundingWeeks: { type: string, enum: [all, term] }
    Percent: { type: integer, minimum: 0, maximum: 100 }
    ContractBooking:
      type: object
      additionalProperties: false
      required: [weekday, start, end, weeks]
      properties:
        weekday: { $ref: '#/components/schemas/Weekday' }
        start: { $ref: '#/components/schemas/LocalTime' }
        end: { $ref: '#/components/schemas/LocalTime' }
        weeks: { $ref: '#/components/schemas/BookingWeeks' }
    Funding:
      type: object
      additionalProperties: false
      required: [weeklyHoursHundredths, weeks, code, reconfirmBy, councilRatePence]
      properties:
        weeklyHoursHundredths: { type: integer, minimum: 1, maximum: 5000 }
        weeks: { $ref: '#/components/schemas/FundingWeeks' }
        code: { type: string, pattern: '^([0-9]{11})?$' }
        reconfirmBy: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        councilRatePence: { $ref: '#/components/schemas/RatePence' }
    ChargePercent:
      type: object
      description: 'The share of the rate that is charged for each kind of missed day.'
      additionalProperties: false
      required: [childSick, familyHoliday, settingClosed, bankHoliday]
      properties:
        childSick: { $ref: '#/components/schemas/Percent' }
        familyHoliday: { $ref: '#/components/schemas/Percent' }
        settingClosed: { $ref: '#/components/schemas/Percent' }
        bankHoliday: { $ref: '#/components/schemas/Percent' }
    Contract:
      type: object
      description: 'The contracts of one child never overlap.'
      additionalProperties: false
      required:
        [
          id,
          childId,
          startsOn,
          endsOn,
          ratePence,
          bookings,
          funding,
          foodPencePerDay,
          consumablesPencePerDay,
          chargePercent,
          equalPaymentsAnnualPence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        startsOn: { $ref: '#/components/schemas/LocalDate' }
        endsOn: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        ratePence: { $ref: '#/components/schemas/RatePence' }
        bookings:
          type: array
          items: { $ref: '#/components/schemas/ContractBooking' }
          maxItems: 42
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        funding:
          allOf: [{ $ref: '#/components/schemas/Funding' }]
          nullable: true
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        foodPencePerDay: { $ref: '#/components/schemas/RatePence' }
        consumablesPencePerDay: { $ref: '#/components/schemas/RatePence' }
        chargePercent:
          allOf: [{ $ref: '#/components/schemas/ChargePercent' }]
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        equalPaymentsAnnualPence:
          type: integer
          minimum: 0
          maximum: 100000000
          nullable: true
          description: The agreed total of a year that is billed in 12 equal payments.
        keepsAttending:
          type: boolean
          description: If true, the child's own bookings apply again after endsOn. Otherwise nothing is booked.
    ParentContract:
      type: object
      additionalProperties: false
      required: [id, childId, startsOn, endsOn, bookings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        startsOn: { $ref: '#/components/schemas/LocalDate' }
        endsOn: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        bookings: { type: array, items: { $ref: '#/components/schemas/ContractBooking' } }
        keepsAttending: { type: boolean }
    CouncilPayment:
      type: object
      description: 'date is the day the money was received, and termStart the first day of the funding term that it pays for.'
      additionalProperties: false
      required: [id, date, termStart, amountPence, reference]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        termStart: { $ref: '#/components/schemas/LocalDate' }
        amountPence: { type: integer, minimum: 1, maximum: 100000000 }
        reference: { $ref: '#/components/schemas/ShortText' }
    Term:
      type: object
      description: 'School dates without a holiday in them, so half term divides a term into two records.'
      additionalProperties: false
      required: [id, name, start, end]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        start: { $ref: '#/components/schemas/LocalDate' }
        end: { $ref: '#/components/schemas/LocalDate' }
    Closure:
      type: object
      additionalProperties: false
      required: [id, reason, start, end]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ShortText' }
        start: { $ref: '#/components/schemas/LocalDate' }
        end: { $ref: '#/components/schemas/LocalDate' }
    AbsenceKind: { type: string, enum: [childSick, familyHoliday] }
    Absence:
      type: object
      description: 'A parent can create one, change end and note of their own, or delete it, but never for a date before today.'
      additionalProperties: false
      required: [id, childId, kind, start, end, note]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AbsenceKind' }
        start: { $ref: '#/components/schemas/LocalDate' }
        end: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string, maxLength: 1000 }
        reportedByUserId: { allOf: [{ $ref: '#/components/schemas/Id' }], readOnly: true }
        reportedByName: { allOf: [{ $ref: '#/components/schemas/Name' }], readOnly: true }
        reportedAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], readOnly: true }
    ExtraBooking:
      type: object
      additionalProperties: false
      required: [id, childId, date, start, end]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        start: { $ref: '#/components/schemas/LocalTime' }
        end: { $ref: '#/components/schemas/LocalTime' }

    # Invoices
    InvoiceStatus: { type: string, enum: [draft, sent, paid, void] }
    InvoiceLineCategory:
      {
        type: string,
        enum:
          [
            fundedHours,
            paidHours,
            extraHours,
            lateFee,
            food,
            consumables,
            activities,
            deduction,
            other,
            equalPayments,
            credit,
            refund,
          ],
      }
    InvoiceLineSource: { type: string, enum: [attendance, contract, adjustment, manual] }
    QuantityUnit: { type: string, enum: [hours, items] }
    BilledAttendance:
      type: object
      description: 'The record that a line bills, with the times that were priced.'
      additionalProperties: false
      required: [id, date, checkIn, checkOut]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        checkIn: { $ref: '#/components/schemas/Timestamp' }
        checkOut: { $ref: '#/components/schemas/Timestamp' }
    InvoiceLine:
      type: object
      additionalProperties: false
      required: [category, source, label, detail, quantityHundredths, unit, unitPence, amountPence]
      properties:
        category: { $ref: '#/components/schemas/InvoiceLineCategory' }
        source: { $ref: '#/components/schemas/InvoiceLineSource' }
        label: { type: string, minLength: 1, maxLength: 200 }
        detail: { $ref: '#/components/schemas/ShortText' }
        quantityHundredths: { type: integer, minimum: -1000000, maximum: 1000000 }
        unit: { $ref: '#/components/schemas/QuantityUnit' }
        unitPence: { $ref: '#/components/schemas/Pence' }
        amountPence: { $ref: '#/components/schemas/Pence' }
        attendance: { $ref: '#/components/schemas/BilledAttendance' }
        date:
          { allOf: [{ $ref: '#/components/schemas/LocalDate' }], description: The date of a late fee under a contract. }
    InvoiceEntry:
      type: object
      description: "One date's part of the contract and adjustment lines. The billed fields state what sent and paid invoices already held for its date and category."
      additionalProperties: false
      required: [date, category, quantityHundredths, unitPence, billedQuantityHundredths, billedPence]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        category: { $ref: '#/components/schemas/InvoiceLineCategory' }
        quantityHundredths: { type: integer, minimum: -1000000, maximum: 1000000 }
        unitPence: { $ref: '#/components/schemas/Pence' }
        billedQuantityHundredths: { type: integer, minimum: -1000000, maximum: 1000000 }
        billedPence: { $ref: '#/components/schemas/Pence' }
    MissedDayKind: { type: string, enum: [childSick, familyHoliday, settingClosed, bankHoliday] }
    InvoiceDay:
      type: object
      description: 'A booked date as the invoice priced it.'
      additionalProperties: false
      required: [date, fundedHundredths, paidHundredths, missedKind]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        fundedHundredths: { type: integer, minimum: 0, maximum: 2500 }
        paidHundredths: { type: integer, minimum: 0, maximum: 2500 }
        missedKind: { allOf: [{ $ref: '#/components/schemas/MissedDayKind' }], nullable: true }
    Refund:
      type: object
      description: "The payment of an invoice's refund line to a family that has left."
      additionalProperties: false
      required: [id, invoiceId, childId, date, amountPence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        amountPence: { type: integer, minimum: 1, maximum: 100000000 }
    InvoiceProvider:
      type: object
      description: "The setting's details when the invoice was sent."
      additionalProperties: false
      required: [name, ownerName, regNumber, email, address, phone, bankAccountName, bankSortCode, bankAccountNumber]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        ownerName: { $ref: '#/components/schemas/Name' }
        regNumber: { $ref: '#/components/schemas/ShortText' }
        email: { $ref: '#/components/schemas/Email' }
        address: { type: string, maxLength: 300 }
        phone: { $ref: '#/components/schemas/Phone' }
        bankAccountName: { $ref: '#/components/schemas/ShortText' }
        bankSortCode: { type: string, pattern: '^([0-9]{6})?$' }
        bankAccountNumber: { type: string, pattern: '^([0-9]{8})?$' }
    InvoiceEventKind: { type: string, enum: [sent, resent, reminded, deliveryFailed, voided] }
    InvoiceEvent:
      type: object
      additionalProperties: false
      required: [kind, occurredAt, recipientNames]
      properties:
        kind: { $ref: '#/components/schemas/InvoiceEventKind' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        recipientNames: { type: array, items: { $ref: '#/components/schemas/Name' } }
    Invoice:
      type: object
      description: 'A mutation can only write the status draft, and only to a draft.'
      additionalProperties: false
      required: [id, childId, status, periodStart, periodEnd, lines, totalPence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        periodStart: { $ref: '#/components/schemas/LocalDate' }
        periodEnd: { $ref: '#/components/schemas/LocalDate' }
        lines:
          type: array
          items: { $ref: '#/components/schemas/InvoiceLine' }
          maxItems: 500
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        totalPence: { $ref: '#/components/schemas/Pence' }
        entries:
          type: array
          items: { $ref: '#/components/schemas/InvoiceEntry' }
          maxItems: 2000
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        calendar:
          type: array
          items: { $ref: '#/components/schemas/InvoiceDay' }
          maxItems: 400
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        sentRevision:
          { type: integer, format: int64, readOnly: true, description: Orders the invoices by when they were sent. }
        number: { allOf: [{ $ref: '#/components/schemas/ShortText' }], readOnly: true }
        childName: { allOf: [{ $ref: '#/components/schemas/ShortText' }], readOnly: true }
        provider:
          allOf: [{ $ref: '#/components/schemas/InvoiceProvider' }]
          readOnly: true
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        sentAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], readOnly: true }
        dueDate: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], readOnly: true }
        paidPence: { allOf: [{ $ref: '#/components/schemas/Pence' }], readOnly: true }
        paidAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], readOnly: true }
        paymentMethod: { allOf: [{ $ref: '#/components/schemas/PaymentMethod' }], readOnly: true }
        events:
          type: array
          items: { $ref: '#/components/schemas/InvoiceEvent' }
          readOnly: true
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
    ParentInvoice:
      type: object
      additionalProperties: false
      required:
        [
          id,
          childId,
          status,
          periodStart,
          periodEnd,
          lines,
          totalPence,
          number,
          childName,
          provider,
          sentAt,
          dueDate,
          paidPence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        periodStart: { $ref: '#/components/schemas/LocalDate' }
        periodEnd: { $ref: '#/components/schemas/LocalDate' }
        lines: { type: array, items: { $ref: '#/components/schemas/InvoiceLine' } }
        calendar: { type: array, items: { $ref: '#/components/schemas/InvoiceDay' } }
        totalPence: { $ref: '#/components/schemas/Pence' }
        number: { $ref: '#/components/schemas/ShortText' }
        childName: { $ref: '#/components/schemas/ShortText' }
        provider: { $ref: '#/components/schemas/InvoiceProvider' }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
        paidPence: { $ref: '#/components/schemas/Pence' }

    # Payments
    PaymentMethod: { type: string, enum: [card, cash, transfer, taxFreeChildcare, voucher] }
    Payment:
      type: object
      description: 'date is the day the money was received. After creation, a mutation can only set reversedAt or refundedOn.'
      additionalProperties: false
      required: [id, invoiceId, childId, date, amountPence, method, reference, reversedAt, refundedOn]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        amountPence: { type: integer, minimum: 1, maximum: 100000000 }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        reference: { $ref: '#/components/schemas/ShortText' }
        statementRowId:
          allOf: [{ $ref: '#/components/schemas/Id' }]
          description: Identifies the bank statement row that the payment was recorded from, if there is one.
        reversedAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], nullable: true }
        refundedOn: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        refundDuePence:
          {
            allOf: [{ $ref: '#/components/schemas/Pence' }],
            readOnly: true,
            description: 'The part of amountPence that the invoice did not need.',
          }
        sequence:
          {
            type: integer,
            readOnly: true,
            description: "The order in which the server received the invoice's payments.",
          }
    ParentPayment:
      type: object
      additionalProperties: false
      required: [id, invoiceId, childId, date, amountPence, method, refundDuePence, refundedOn]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        invoiceId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        amountPence: { $ref: '#/components/schemas/Pence' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        refundDuePence: { $ref: '#/components/schemas/Pence' }
        refundedOn: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
    CheckoutStatus: { type: string, enum: [open, paid, failed, cancelled, expired] }
    Checkout:
      type: object
      additionalProperties: false
      required: [id, status, url, returnUrl]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/CheckoutStatus' }
        url: { type: string, description: The provider's payment page. }
        returnUrl: { type: string, description: Where that page sends the browser afterwards. }

    # Observations
    ObservationStatus: { type: string, enum: [draft, shared] }
    Observation:
      type: object
      additionalProperties: false
      required: [id, childId, date, note, areas, nextStep, photoIds, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        note: { $ref: '#/components/schemas/FreeText' }
        areas:
          type: array
          items: { $ref: '#/components/schemas/Name' }
          maxItems: 10
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        nextStep: { $ref: '#/components/schemas/FreeText' }
        photoIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          maxItems: 6
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        status: { $ref: '#/components/schemas/ObservationStatus' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Comment:
      type: object
      additionalProperties: false
      required: [id, childId, observationId, authorUserId, authorName, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        observationId: { $ref: '#/components/schemas/Id' }
        authorUserId: { $ref: '#/components/schemas/Id' }
        authorName: { $ref: '#/components/schemas/Name' }
        text: { type: string, minLength: 1, maxLength: 5000 }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Acknowledgement:
      type: object
      additionalProperties: false
      required: [id, childId, observationId, authorUserId, authorName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        observationId: { $ref: '#/components/schemas/Id' }
        authorUserId: { $ref: '#/components/schemas/Id' }
        authorName: { $ref: '#/components/schemas/Name' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    # Child records
    ChildProfile:
      type: object
      description: 'The private part of the record of one child. Devices derive its id from childId.'
      additionalProperties: false
      required: [id, childId, address, parentalResponsibility, dietaryNeeds, gpName, gpPhone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        address: { type: string, maxLength: 500 }
        parentalResponsibility: { type: string, maxLength: 500 }
        dietaryNeeds: { type: string, maxLength: 500 }
        gpName: { $ref: '#/components/schemas/ShortText' }
        gpPhone: { $ref: '#/components/schemas/Phone' }
    Contact:
      type: object
      description: 'An emergency contact or authorised collector who is not a guardian.'
      additionalProperties: false
      required: [id, childId, name, relationship, phone, isEmergencyContact, canCollect, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        relationship: { type: string, maxLength: 60 }
        phone: { $ref: '#/components/schemas/Phone' }
        isEmergencyContact: { type: boolean }
        canCollect: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    # Accidents and medicines
    AccidentKind: { type: string, enum: [accident, existingInjury] }
    BodyArea:
      type: string
      description: "Left and right are the child's."
      enum:
        [
          forehead,
          backOfHead,
          nose,
          mouth,
          leftCheek,
          rightCheek,
          neck,
          backOfNeck,
          leftShoulder,
          rightShoulder,
          leftShoulderBlade,
          rightShoulderBlade,
          chest,
          abdomen,
          groin,
          upperBack,
          lowerBack,
          buttocks,
          leftUpperArm,
          rightUpperArm,
          leftElbow,
          rightElbow,
          leftForearm,
          rightForearm,
          leftWrist,
          rightWrist,
          leftHand,
          rightHand,
          leftHandBack,
          rightHandBack,
          leftThigh,
          rightThigh,
          leftThighBack,
          rightThighBack,
          leftKnee,
          rightKnee,
          leftShin,
          rightShin,
          leftCalf,
          rightCalf,
          leftFoot,
          rightFoot,
          leftHeel,
          rightHeel,
        ]
    Accident:
      type: object
      description: 'Once it has a signature, only isSerious and regulatorNotifiedOn can change.'
      additionalProperties: false
      required:
        [
          id,
          childId,
          date,
          occurredAt,
          kind,
          location,
          description,
          injury,
          bodyAreas,
          firstAid,
          savedAt,
          isSerious,
          regulatorNotifiedOn,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        kind: { $ref: '#/components/schemas/AccidentKind' }
        location: { $ref: '#/components/schemas/ShortText' }
        description: { type: string, minLength: 1, maxLength: 5000 }
        injury: { type: string, minLength: 1, maxLength: 200 }
        bodyAreas:
          type: array
          items: { $ref: '#/components/schemas/BodyArea' }
          uniqueItems: true
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        firstAid: { $ref: '#/components/schemas/FreeText' }
        savedAt: { $ref: '#/components/schemas/Timestamp' }
        isSerious: { type: boolean }
        regulatorNotifiedOn: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
    ParentAccident:
      type: object
      description: 'The properties that a signature covers. savedAt changes with any of the others.'
      additionalProperties: false
      required: [id, childId, date, occurredAt, kind, location, description, injury, bodyAreas, firstAid, savedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        kind: { $ref: '#/components/schemas/AccidentKind' }
        location: { $ref: '#/components/schemas/ShortText' }
        description: { $ref: '#/components/schemas/FreeText' }
        injury: { $ref: '#/components/schemas/ShortText' }
        bodyAreas: { type: array, items: { $ref: '#/components/schemas/BodyArea' } }
        firstAid: { $ref: '#/components/schemas/FreeText' }
        savedAt: { $ref: '#/components/schemas/Timestamp' }
    MedicinePermission:
      type: object
      description: 'A request until it has a signature. Only withdrawnAt can change, and only once.'
      additionalProperties: false
      required:
        [
          id,
          childId,
          medicineName,
          reason,
          dose,
          minIntervalHours,
          startDate,
          endDate,
          instructions,
          isRequestedInApp,
          savedAt,
          withdrawnAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        medicineName: { $ref: '#/components/schemas/Name' }
        reason: { $ref: '#/components/schemas/ShortText' }
        dose: { $ref: '#/components/schemas/Name' }
        minIntervalHours: { type: integer, minimum: 0, maximum: 24 }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
        instructions: { $ref: '#/components/schemas/FreeText' }
        isRequestedInApp: { type: boolean, description: 'Whether the family is mailed a request to sign.' }
        savedAt: { $ref: '#/components/schemas/Timestamp' }
        withdrawnAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], nullable: true }
        withdrawnByName: { type: string, readOnly: true }
    DoseFlag: { type: string, enum: [permissionWithdrawn, permissionMissing] }
    MedicineDose:
      type: object
      description: 'Never changed or deleted. flag is set if no permission covered givenAt.'
      additionalProperties: false
      required: [id, childId, permissionId, date, givenAt, medicineName, dose, note, isEarly, savedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        permissionId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        givenAt: { $ref: '#/components/schemas/Timestamp' }
        medicineName: { $ref: '#/components/schemas/Name' }
        dose: { $ref: '#/components/schemas/Name' }
        note: { $ref: '#/components/schemas/FreeText' }
        isEarly: { type: boolean, description: 'The childminder confirmed a dose inside the minimum interval.' }
        savedAt: { $ref: '#/components/schemas/Timestamp' }
        flag: { allOf: [{ $ref: '#/components/schemas/DoseFlag' }], readOnly: true }
    SignableEntity: { type: string, enum: [accident, medicinePermission, medicineDose] }
    Signature:
      type: object
      description: "A parent's confirmation in their app, or a signature drawn on the childminder's device."
      additionalProperties: false
      required: [id, childId, date, subjectEntity, subjectId, subjectSavedAt, signerName, drawing, signedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        subjectEntity: { $ref: '#/components/schemas/SignableEntity' }
        subjectId: { $ref: '#/components/schemas/Id' }
        subjectSavedAt: { $ref: '#/components/schemas/Timestamp' }
        signerName: { $ref: '#/components/schemas/Name' }
        drawing:
          type: string
          description: "SVG path data in a 600 x 240 view box. Empty for a parent's confirmation."
          pattern: '^[ML0-9 ]*$'
          maxLength: 20000
        isDrawingWithheld:
          type: boolean
          description: "True in the family's copy of a drawn signature, whose drawing is empty."
          readOnly: true
          x-oapi-codegen-extra-tags: { gorm: '-' }
        signedAt: { $ref: '#/components/schemas/Timestamp' }
    Correction:
      type: object
      description: 'A dated addition to a record that cannot change.'
      additionalProperties: false
      required: [id, childId, date, subjectEntity, subjectId, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        subjectEntity: { $ref: '#/components/schemas/SignableEntity' }
        subjectId: { $ref: '#/components/schemas/Id' }
        text: { type: string, minLength: 1, maxLength: 5000 }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    # Diary
    DiaryKind: { type: string, enum: [meal, bottle, nap, nappy] }
    MealType: { type: string, enum: [breakfast, snack, lunch, tea] }
    Portion: { type: string, enum: [all, most, some, none] }
    NappyType: { type: string, enum: [wet, soiled, dry, potty] }
    DiaryEntry:
      type: object
      description: 'The properties of the other kinds are null or empty.'
      additionalProperties: false
      required:
        [id, childId, date, kind, occurredAt, note, mealType, portion, millilitres, nappyType, endedAt, checkTimes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        kind: { $ref: '#/components/schemas/DiaryKind' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        note: { type: string, maxLength: 500 }
        mealType: { allOf: [{ $ref: '#/components/schemas/MealType' }], nullable: true }
        portion: { allOf: [{ $ref: '#/components/schemas/Portion' }], nullable: true }
        millilitres: { type: integer, minimum: 0, maximum: 500, nullable: true }
        nappyType: { allOf: [{ $ref: '#/components/schemas/NappyType' }], nullable: true }
        endedAt: { allOf: [{ $ref: '#/components/schemas/Timestamp' }], nullable: true }
        checkTimes:
          type: array
          description: 'The sleep checks of a nap. An update adds to them and never removes one.'
          items: { $ref: '#/components/schemas/Timestamp' }
          maxItems: 200
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }

    # Reports
    ProgressCheckStatus: { type: string, enum: [draft, shared, doneElsewhere] }
    ProgressCheck:
      type: object
      description: 'The progress check at age two. Devices derive its id from childId.'
      additionalProperties: false
      required: [id, childId, date, communication, physical, personal, strengths, supportNeeded, plan, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        communication: { $ref: '#/components/schemas/FreeText' }
        physical: { $ref: '#/components/schemas/FreeText' }
        personal: { $ref: '#/components/schemas/FreeText' }
        strengths: { $ref: '#/components/schemas/FreeText' }
        supportNeeded: { $ref: '#/components/schemas/FreeText' }
        plan: { $ref: '#/components/schemas/FreeText' }
        status: { $ref: '#/components/schemas/ProgressCheckStatus' }
    Renewal:
      type: object
      additionalProperties: false
      required: [id, name, dueDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
    Report:
      type: object
      additionalProperties: false
      required: [title, subtitle, sections]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        subtitle: { $ref: '#/components/schemas/ShortText' }
        sections: { type: array, items: { $ref: '#/components/schemas/ReportSection' } }
    ReportSection:
      type: object
      description: 'Its parts are laid out in the order of these properties.'
      additionalProperties: false
      properties:
        heading: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true }
        highlight: { $ref: '#/components/schemas/ReportHighlight' }
        paragraph: { type: string, maxLength: 5000, x-go-type-skip-optional-pointer: true }
        fields:
          type: array
          description: 'A field with an empty value is left out.'
          items: { $ref: '#/components/schemas/ReportField' }
          x-go-type-skip-optional-pointer: true
        table: { $ref: '#/components/schemas/ReportTable' }
        totals:
          type: array
          description: 'The last one is emphasised.'
          items: { $ref: '#/components/schemas/ReportField' }
          maxItems: 20
          x-go-type-skip-optional-pointer: true
        photoIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          x-go-type-skip-optional-pointer: true
        signatures:
          type: array
          items: { $ref: '#/components/schemas/ReportSignature' }
          x-go-type-skip-optional-pointer: true
        note: { type: string, maxLength: 5000, x-go-type-skip-optional-pointer: true }
    ReportHighlight:
      type: object
      additionalProperties: false
      required: [label, value, detail]
      properties:
        label: { $ref: '#/components/schemas/ShortText' }
        value: { $ref: '#/components/schemas/ShortText' }
        detail: { $ref: '#/components/schemas/ShortText' }
    ReportField:
      type: object
      additionalProperties: false
      required: [label, value]
      properties:
        label: { $ref: '#/components/schemas/ShortText' }
        value: { $ref: '#/components/schemas/FreeText' }
    ReportTable:
      type: object
      additionalProperties: false
      required: [columns, rows]
      properties:
        columns: { type: array, minItems: 1, maxItems: 8, items: { $ref: '#/components/schemas/ReportColumn' } }
        rows: { type: array, items: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/FreeText' } } }
    ReportColumn:
      type: object
      additionalProperties: false
      required: [title, weight]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        weight: { type: number, minimum: 1, maximum: 10, description: 'Its width relative to the other columns.' }
        isRightAligned: { type: boolean, x-go-type-skip-optional-pointer: true }
    ReportSignature:
      type: object
      additionalProperties: false
      required: [caption, drawing]
      properties:
        caption: { $ref: '#/components/schemas/ShortText' }
        drawing:
          type: string
          description: 'SVG path data in a 600 x 240 view box, or empty.'
          pattern: '^[ML0-9 ]*$'
          maxLength: 20000

    # Photos
    PhotoOwnerEntity: { type: string, enum: [observation, message, expense] }
    PhotoSize: { type: string, enum: [thumbnail, full] }
    Photo:
      type: object
      description: 'Created by POST /photos.'
      additionalProperties: false
      required: [id, childId, ownerEntity, ownerId, width, height]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        ownerEntity: { $ref: '#/components/schemas/PhotoOwnerEntity' }
        ownerId: { $ref: '#/components/schemas/Id' }
        width: { type: integer }
        height: { type: integer }

    # Messages
    Message:
      type: object
      additionalProperties: false
      required: [id, childId, senderUserId, senderName, text, photoId, sentAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        senderUserId: { $ref: '#/components/schemas/Id' }
        senderName: { $ref: '#/components/schemas/Name' }
        text: { $ref: '#/components/schemas/FreeText' }
        photoId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
        sequence:
          { type: integer, format: int64, readOnly: true, description: The order in which the server received it. }
    ReadMark:
      type: object
      description: "The last message that one user has read in one child's thread."
      additionalProperties: false
      required: [id, childId, userId, sequence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        sequence: { type: integer, format: int64, minimum: 0 }

    # Bookkeeping
    ExpenseCategory:
      type: string
      enum:
        [
          food,
          toys,
          outings,
          equipment,
          cleaning,
          training,
          insurance,
          administration,
          heating,
          housing,
          furnishings,
          other,
        ]
    ExpenseMethod: { type: string, enum: [agreement, actualCosts] }
    MilesHundredths: { type: integer, minimum: 1, maximum: 5000000 }
    Expense:
      type: object
      description: 'date is the day it was paid. amountPence is the whole cost, before businessPercent.'
      additionalProperties: false
      required: [id, date, category, description, amountPence, businessPercent, photoId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        description: { $ref: '#/components/schemas/ShortText' }
        amountPence: { type: integer, minimum: 1, maximum: 100000000 }
        businessPercent: { type: integer, minimum: 0, maximum: 100 }
        photoId: { allOf: [{ $ref: '#/components/schemas/Id' }], nullable: true }
    OtherIncome:
      type: object
      description: 'date is the day the money was received. Only income that isForChildcare counts towards wear and tear.'
      additionalProperties: false
      required: [id, date, description, amountPence, isForChildcare]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        description: { $ref: '#/components/schemas/ShortText' }
        amountPence: { type: integer, minimum: 1, maximum: 100000000 }
        isForChildcare: { type: boolean }
    Journey:
      type: object
      additionalProperties: false
      required: [id, date, name, milesHundredths]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/LocalDate' }
        name: { $ref: '#/components/schemas/Name' }
        milesHundredths: { $ref: '#/components/schemas/MilesHundredths' }
    RegularJourney:
      type: object
      description: 'A template. A Journey copies its fields, so editing it leaves past mileage unchanged.'
      additionalProperties: false
      required: [id, name, milesHundredths]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        milesHundredths: { $ref: '#/components/schemas/MilesHundredths' }
    TaxYearOptions:
      type: object
      description: 'taxYear is the year of its 6 April. Each nullable property overrides a value computed from the register.'
      additionalProperties: false
      required: [id, taxYear, preferredMethod, weeklyHours, heatingPercent, housingPercent, outsideIncomePence]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        taxYear: { type: integer, minimum: 2011, maximum: 2998 }
        preferredMethod: { $ref: '#/components/schemas/ExpenseMethod' }
        weeklyHours: { type: integer, minimum: 0, maximum: 168, nullable: true }
        heatingPercent: { type: integer, minimum: 0, maximum: 100, nullable: true }
        housingPercent: { type: integer, minimum: 0, maximum: 100, nullable: true }
        outsideIncomePence:
          type: integer
          minimum: 0
          maximum: 100000000
          description: 'Gross income that is not recorded here and counts only towards the Making Tax Digital threshold.'
