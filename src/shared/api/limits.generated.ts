// Generated from server/openapi.json by `npm run generate:types`. Do not edit.

export const MAX_LENGTHS = {
  "AttachmentCreate": {
    "mime": 255
  },
  "BillingRequestApproval": {
    "reason": 500
  },
  "BillingRequestRejection": {
    "reason": 500
  },
  "CommentCreate": {
    "body": 2000
  },
  "DeviceUpdate": {
    "pushToken": 512
  },
  "InvoiceCreate": {
    "externalNumber": 40,
    "note": 500
  },
  "InvoiceUpdate": {
    "externalNumber": 40,
    "note": 500
  },
  "JobAnswer": {
    "reason": 500
  },
  "JobCreate": {
    "title": 120,
    "description": 4000
  },
  "JobUpdate": {
    "title": 120,
    "description": 4000
  },
  "PriceItemInput": {
    "description": 120
  },
  "ProjectCreate": {
    "name": 80,
    "customerCompany": 80
  },
  "ProjectUpdate": {
    "name": 80,
    "customerCompany": 80
  },
  "SessionCreate": {
    "code": 32
  },
  "UserUpdate": {
    "displayName": 60,
    "phoneNumber": 32
  }
};

export const MAX_ITEM_COUNTS = {
  "BillingRequestApproval": {
    "jobIds": 500
  },
  "BillingRequestCreate": {
    "jobIds": 500
  },
  "InvoiceCreate": {
    "jobIds": 500
  },
  "JobCreate": {
    "priceItems": 50
  },
  "JobUpdate": {
    "priceItems": 50
  },
  "NotificationFilter": {
    "ids": 500
  }
};

export const AMOUNT_DECIMAL_DIGITS = 2;

export const CODE_LENGTH = 6;

export const CODE_TTL_MINUTES = 10;

export const DEFAULT_PAGE_SIZE = 20;

export const MAX_AMOUNT_INTEGER_DIGITS = 8;

export const MAX_ATTACHMENT_BYTES = 26214400;

export const MAX_ATTACHMENTS_PER_JOB = 10;

export const MAX_FAILED_CODE_ATTEMPTS = 5;

export const MAX_PAGE_SIZE = 100;

export const MAX_SEARCH_LENGTH = 200;

export const MIN_INVOICE_YEAR = 2000;

export const SUPPORTED_MIMES = [
  "image/gif",
  "image/jpeg",
  "image/png",
  "image/webp",
  "video/3gpp",
  "video/mp4",
  "video/quicktime",
  "video/webm"
];
