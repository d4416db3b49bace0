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
    "displayName": 60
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
  "NotificationFilter": {
    "ids": 500
  }
};
