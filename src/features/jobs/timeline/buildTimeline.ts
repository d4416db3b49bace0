import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";

import type { AttachmentRead, CommentRead, JobEventRead } from "@/shared/api/schema.generated";
import { toCalendarDate } from "@/shared/utils/dates";

import { hasSnapshot } from "../jobChanges";

/** The longest time between the first and the last upload of a group. */
const UPLOAD_GROUP_MINUTES = 10;

interface TimelineItemBase {
  key: string;
  /** Epoch milliseconds. */
  time: number;
}

export interface EventItem extends TimelineItemBase {
  type: "event";
  event: JobEventRead;
  /** The last earlier event that has a snapshot of the job. */
  previousSnapshot?: JobEventRead;
}

export interface AttachmentsItem extends TimelineItemBase {
  type: "attachments";
  uploader: AttachmentRead["uploader"];
  attachments: AttachmentRead[];
}

interface CommentItem extends TimelineItemBase {
  type: "comment";
  comment: CommentRead;
}

/** The timeline's title, a day's heading, or the position of the comments that are not loaded. */
interface SeparatorItem extends TimelineItemBase {
  type: "title" | "day" | "earlierComments";
}

export type TimelineItem = EventItem | AttachmentsItem | CommentItem | SeparatorItem;

/** Each list is oldest first. */
export interface TimelineSources {
  events: JobEventRead[];
  attachments: AttachmentRead[];
  comments: CommentRead[];
  hasEarlierComments: boolean;
}

// FlashList holds its first visible item still when the data changes. With the title as an item,
// rows that load above others move nothing for a reader at the top of the screen.
const TITLE_ITEM: TimelineItem = { type: "title", key: "title", time: 0 };

function buildEventItems(events: JobEventRead[]): EventItem[] {
  return events.map((event, index) => ({
    type: "event",
    key: event.id,
    time: Date.parse(event.at),
    event,
    previousSnapshot: events.slice(0, index).findLast(hasSnapshot),
  }));
}

function buildAttachmentItems(attachments: AttachmentRead[]): AttachmentsItem[] {
  const groups: AttachmentsItem[] = [];
  for (const attachment of attachments) {
    const { id, uploader } = attachment;
    const time = Date.parse(attachment.createdAt);
    const lastGroup = groups.at(-1);
    const continuesGroup =
      lastGroup?.uploader.id === uploader.id &&
      differenceInMinutes(time, lastGroup.time) < UPLOAD_GROUP_MINUTES;
    if (continuesGroup) lastGroup.attachments.push(attachment);
    else groups.push({ type: "attachments", key: id, time, uploader, attachments: [attachment] });
  }
  return groups;
}

function buildCommentItems(comments: CommentRead[], hasEarlierComments: boolean): TimelineItem[] {
  const items = comments.map((comment): CommentItem => {
    return { type: "comment", key: comment.id, time: Date.parse(comment.createdAt), comment };
  });
  const [oldestItem] = items;
  if (!hasEarlierComments || !oldestItem) return items;
  return [{ type: "earlierComments", key: "earlierComments", time: oldestItem.time }, ...items];
}

function insertDayHeadings(items: TimelineItem[]): TimelineItem[] {
  return items.flatMap((item, index): TimelineItem[] => {
    const previousItem = items[index - 1];
    if (previousItem && isSameDay(previousItem.time, item.time)) return [item];
    return [{ type: "day", key: toCalendarDate(new Date(item.time)), time: item.time }, item];
  });
}

/** Merges a job's events, attachments and comments, oldest first, under a heading for each day. */
export function buildTimeline(sources: TimelineSources): TimelineItem[] {
  const items = [
    ...buildEventItems(sources.events),
    ...buildAttachmentItems(sources.attachments),
    ...buildCommentItems(sources.comments, sources.hasEarlierComments),
  ];
  items.sort((first, second) => first.time - second.time);
  return [TITLE_ITEM, ...insertDayHeadings(items)];
}
