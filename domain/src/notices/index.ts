import { z } from 'zod';
import {
  call,
  emptySchema,
  EVERY_ROLE,
  idSchema,
  instantSchema,
  pageFields,
  pageOf,
} from '../common';

/** The record that a notice is about, which the app opens when it is tapped. */
export const noticeTargetSchema = z.object({
  type: z.enum(['contract', 'property', 'request', 'deletion']),
  id: idSchema,
});
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.string(),
  text: z.string(),
  target: noticeTargetSchema,
  createdAt: instantSchema,
  read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeCalls = {
  list: call({
    method: 'GET',
    path: '/notices',
    summary: "The caller's notices, newest first; with `after`, only those newer than that one",
    roles: EVERY_ROLE,
    input: z.object({ ...pageFields, after: idSchema.optional() }),
    reply: pageOf(noticeSchema).extend({ unread: z.number() }),
  }),
  markRead: call({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark every notice up to one as read',
    roles: EVERY_ROLE,
    input: z.object({ upTo: idSchema }),
    reply: emptySchema,
  }),
};
