export const portal = {
  openInBrowser: "Open in browser",
  signedOutTitle: "Here from an email?",
  signedOutMessage: "Open that page without signing in, or sign in below to see it in the app.",
  notFoundTitle: "Not in this account",
  notFoundMessage:
    "It was deleted, or its link wasn’t sent to {{email}}. A link for another address opens in your browser.",
  noBrowser: "We couldn’t open a browser on this phone.",
};
