export const common = {
  appName: "Benestare",
  cancel: "Cancel",
  save: "Save",
  edit: "Edit",
  delete: "Delete",
  retry: "Retry",
  you: "You",
  deletedUser: "Deleted user",
  noAmount: "No amount",
  beforeVat: "Before VAT",
  openSettings: "Open Settings",
  privacyPolicy: "Privacy policy",
  support: "Contact support",
  backToHome: "Back to Home",
  jobCount_one: "{{count}} job",
  jobCount_other: "{{count}} jobs",
};

export const tabs = {
  home: "Home",
  invoicing: "Invoicing",
  activity: "Activity",
  settings: "Settings",
};

export const validation = {
  tooLong: "Use at most {{maxLength}} characters.",
  invalidEmail: "Enter an email address such as name@example.com.",
};

export const dates = {
  justNow: "Just now",
  minutesAgo: "{{count}} min ago",
  hoursAgo_one: "{{count}} hour ago",
  hoursAgo_other: "{{count}} hours ago",
  yesterdayTitle: "Yesterday",
  today: "today",
  yesterday: "yesterday",
  dayPhrase: "{{day}}",
  elidedDayPhrase: "{{day}}",
};
