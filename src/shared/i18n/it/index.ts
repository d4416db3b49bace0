import { attachments } from "./attachments";
import { auth } from "./auth";
import { billing } from "./billing";
import { comments } from "./comments";
import { common, dates, tabs, validation } from "./common";
import { errors } from "./errors";
import { home } from "./home";
import { invoices } from "./invoices";
import { jobs } from "./jobs";
import { members } from "./members";
import { notifications } from "./notifications";
import { outbox } from "./outbox";
import { portal } from "./portal";
import { projects } from "./projects";
import { settings } from "./settings";
import { ui } from "./ui";

export const it = {
  attachments,
  auth,
  billing,
  comments,
  common,
  dates,
  errors,
  home,
  invoices,
  jobs,
  members,
  notifications,
  outbox,
  portal,
  projects,
  settings,
  tabs,
  ui,
  validation,
};
