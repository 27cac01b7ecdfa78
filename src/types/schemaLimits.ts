// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export const SCHEMA_LIMITS = {
  "Name": {
    "minLength": 1,
    "maxLength": 60
  },
  "ShortText": {
    "maxLength": 200
  },
  "FreeText": {
    "maxLength": 5000
  },
  "Email": {
    "minLength": 3,
    "maxLength": 254
  },
  "Phone": {
    "maxLength": 30
  },
  "Password": {
    "minLength": 8,
    "maxLength": 72
  },
  "Pence": {
    "minimum": -100000000,
    "maximum": 100000000
  },
  "RatePence": {
    "minimum": 0,
    "maximum": 10000
  },
  "FeePence": {
    "minimum": 0,
    "maximum": 100000
  },
  "PaymentTermsDays": {
    "minimum": 0,
    "maximum": 90
  },
  "Capacity": {
    "minimum": 1,
    "maximum": 12
  },
  "Weekday": {
    "minimum": 1,
    "maximum": 7
  },
  "SingleUseCode": {
    "minLength": 1,
    "maxLength": 40
  },
  "Mutation": {
    "entity": {
      "maxLength": 60
    }
  },
  "PushRequest": {
    "mutations": {
      "maxItems": 200
    },
    "cursor": {
      "maxLength": 512
    }
  },
  "Setting": {
    "address": {
      "maxLength": 300
    },
    "ratioLimits": {
      "maxItems": 28
    },
    "invoiceCounter": {
      "minimum": 0,
      "maximum": 9999999
    }
  },
  "ParentSetting": {
    "address": {
      "maxLength": 300
    }
  },
  "AuditDetails": {
    "ratioBreaches": {
      "maxItems": 7
    }
  },
  "RatioMaximum": {
    "minimum": 0,
    "maximum": 20
  },
  "OwnChild": {
    "bookings": {
      "maxItems": 42
    }
  },
  "Child": {
    "bookings": {
      "maxItems": 42
    }
  },
  "Guardian": {
    "relationship": {
      "maxLength": 60
    }
  },
  "GuardianLink": {
    "paymentReference": {
      "maxLength": 40
    }
  },
  "Attendance": {
    "bookings": {
      "maxItems": 42
    }
  },
  "Percent": {
    "minimum": 0,
    "maximum": 100
  },
  "Funding": {
    "weeklyHoursHundredths": {
      "minimum": 1,
      "maximum": 5000
    }
  },
  "Contract": {
    "bookings": {
      "maxItems": 42
    },
    "equalPaymentsAnnualPence": {
      "minimum": 0,
      "maximum": 100000000
    }
  },
  "CouncilPayment": {
    "amountPence": {
      "minimum": 1,
      "maximum": 100000000
    }
  },
  "Absence": {
    "note": {
      "maxLength": 1000
    }
  },
  "InvoiceLine": {
    "label": {
      "minLength": 1,
      "maxLength": 200
    },
    "quantityHundredths": {
      "minimum": -1000000,
      "maximum": 1000000
    }
  },
  "InvoiceEntry": {
    "quantityHundredths": {
      "minimum": -1000000,
      "maximum": 1000000
    },
    "billedQuantityHundredths": {
      "minimum": -1000000,
      "maximum": 1000000
    }
  },
  "InvoiceDay": {
    "fundedHundredths": {
      "minimum": 0,
      "maximum": 2500
    },
    "paidHundredths": {
      "minimum": 0,
      "maximum": 2500
    }
  },
  "Refund": {
    "amountPence": {
      "minimum": 1,
      "maximum": 100000000
    }
  },
  "InvoiceProvider": {
    "address": {
      "maxLength": 300
    }
  },
  "Invoice": {
    "lines": {
      "maxItems": 500
    },
    "entries": {
      "maxItems": 2000
    },
    "calendar": {
      "maxItems": 400
    }
  },
  "Payment": {
    "amountPence": {
      "minimum": 1,
      "maximum": 100000000
    }
  },
  "Observation": {
    "areas": {
      "maxItems": 10
    },
    "photoIds": {
      "maxItems": 6
    }
  },
  "Comment": {
    "text": {
      "minLength": 1,
      "maxLength": 5000
    }
  },
  "ChildProfile": {
    "address": {
      "maxLength": 500
    },
    "parentalResponsibility": {
      "maxLength": 500
    },
    "dietaryNeeds": {
      "maxLength": 500
    }
  },
  "Contact": {
    "relationship": {
      "maxLength": 60
    }
  },
  "Accident": {
    "description": {
      "minLength": 1,
      "maxLength": 5000
    },
    "injury": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "MedicinePermission": {
    "minIntervalHours": {
      "minimum": 0,
      "maximum": 24
    }
  },
  "Signature": {
    "drawing": {
      "maxLength": 20000
    }
  },
  "Correction": {
    "text": {
      "minLength": 1,
      "maxLength": 5000
    }
  },
  "DiaryEntry": {
    "note": {
      "maxLength": 500
    },
    "millilitres": {
      "minimum": 0,
      "maximum": 500
    },
    "checkTimes": {
      "maxItems": 200
    }
  },
  "ReportSection": {
    "heading": {
      "maxLength": 300
    },
    "paragraph": {
      "maxLength": 5000
    },
    "totals": {
      "maxItems": 20
    },
    "note": {
      "maxLength": 5000
    }
  },
  "ReportTable": {
    "columns": {
      "maxItems": 8
    }
  },
  "ReportColumn": {
    "weight": {
      "minimum": 1,
      "maximum": 10
    }
  },
  "ReportSignature": {
    "drawing": {
      "maxLength": 20000
    }
  },
  "ReadMark": {
    "sequence": {
      "minimum": 0
    }
  },
  "MilesHundredths": {
    "minimum": 1,
    "maximum": 5000000
  },
  "Expense": {
    "amountPence": {
      "minimum": 1,
      "maximum": 100000000
    },
    "businessPercent": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "OtherIncome": {
    "amountPence": {
      "minimum": 1,
      "maximum": 100000000
    }
  },
  "TaxYearOptions": {
    "taxYear": {
      "minimum": 2011,
      "maximum": 2998
    },
    "weeklyHours": {
      "minimum": 0,
      "maximum": 168
    },
    "heatingPercent": {
      "minimum": 0,
      "maximum": 100
    },
    "housingPercent": {
      "minimum": 0,
      "maximum": 100
    },
    "outsideIncomePence": {
      "minimum": 0,
      "maximum": 100000000
    }
  }
} as const;
