import type { notifications as english } from "../en/notifications";

export const notifications: typeof english = {
  unreadCount_one: "{{count}} da leggere",
  unreadCount_other: "{{count}} da leggere",
  allRead: "Hai letto tutto",
  unread: "Da leggere",
  today: "Oggi",
  earlier: "Precedenti",
  markAllRead: "Segna tutto come letto",
  markedAllRead: "Tutto segnato come letto",
  emptyTitle: "Ancora nessuna attività",
  emptyMessage: "Qui troverai nuovi lavori, risposte, commenti e richieste di fatturazione.",
  emptyAction: "Vai ai tuoi progetti",
  dismissBanner: "Nascondi la notifica",
  channelName: "Lavori e fatturazione",
  permission: {
    undetermined: "Ricevi le notifiche anche fuori dall’app.",
    allow: "Consenti",
    denied: "Le notifiche sono bloccate su questo telefono. Riceverai comunque le email.",
  },
};
