export const invoices = {
  title: "Invoices",
  jobDone: "Done {{day}}",
  chooseJobs: "Choose jobs to invoice",
  withoutAmount: "{{count}} without an amount",
  outdatedJobs: { message: "A job has just changed. Check the total again.", action: "Review" },
  list: {
    cardLabel: "Invoice {{number}}, {{projectName}}, {{date}}, {{amount}}",
    moreJobs_one: "and {{count}} more job",
    moreJobs_other: "and {{count}} more jobs",
    emptyTitle: "No invoices yet",
    emptyMessage: {
      provider:
        "Make an invoice in your invoicing software, then link its number to the jobs here.",
      customer: "Invoices appear here, with their jobs, once your provider links them.",
    },
  },
  form: {
    number: "Invoice number",
    numberRequired: "Enter the invoice number.",
    lastNumber: "Last linked: {{number}}",
    date: "Invoice date",
    note: "Note, only for you (optional)",
    notePlaceholder: "For example: due in 30 days",
  },
  link: {
    title: "Link invoice",
    subtitle: "Make the invoice in your invoicing software, then enter its number here.",
    submit_one: "Mark {{count}} job as invoiced",
    submit_other: "Mark {{count}} jobs as invoiced",
    done: "Invoice {{number}} linked",
  },
  detail: {
    title: "Invoice",
    notFoundTitle: "This invoice was unlinked",
    total: "Total",
    note: "Note, only for you",
    request: "Invoicing request",
    requestHint: "See what was approved",
  },
  correct: {
    action: "Correct",
    title: "Correct invoice",
    subtitle: "Your invoicing software isn’t affected.",
    submit: "Save changes",
    done: "Invoice corrected",
  },
  unlink: {
    action: "Unlink",
    title: "Unlink invoice {{number}}?",
    message_one:
      "Its job can be invoiced again, and keeps any approval. The invoice stays in your invoicing software.",
    message_other:
      "Its {{count}} jobs can be invoiced again, and keep any approval. The invoice stays in your invoicing software.",
    confirm: "Unlink invoice",
    done: "Invoice {{number}} unlinked",
  },
  copy: {
    action: "Copy lines",
    total: "Total before VAT",
    done_one: "{{count}} line copied",
    done_other: "{{count}} lines copied",
  },
  export: {
    title: "Export invoices",
    subtitle: "A CSV file for Excel or your accountant, with one row for each invoiced job.",
    thisYear: "This year",
    lastYear: "Last year",
    allYears: "All years",
    fileName: "invoices",
  },
};
