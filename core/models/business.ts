import * as v from 'valibot';
import { businessHoursSchema } from './business-hours';

export const workspaceSchema = v.object({
  id: v.string(),
  name: v.string(),
  plan: v.picklist(['solo', 'business']),
  planStatus: v.picklist(['active', 'past_due', 'canceled']),
  timeZone: v.string(),
  ownerId: v.string(),
  createdAt: v.string(),
});

export const memberSchema = v.object({
  id: v.string(),
  workspaceId: v.string(),
  userId: v.nullable(v.string()),
  email: v.string(),
  displayName: v.string(),
  role: v.picklist(['owner', 'teammate']),
  status: v.picklist(['invited', 'active', 'removed']),
  invitedAt: v.string(),
});

export const savedReplySchema = v.object({
  id: v.string(),
  workspaceId: v.string(),
  title: v.string(),
  body: v.string(),
  position: v.number(),
});

export const signatureSchema = v.object({
  workspaceId: v.string(),
  name: v.string(),
  text: v.string(),
  logoUrl: v.nullable(v.string()),
});

/** A workspace's small, rarely written settings. The change feed sends them as one document. */
export const businessSchema = v.object({
  sequence: v.number(),
  workspace: workspaceSchema,
  number: v.string(),
  /** The free address on the app's domain. */
  address: v.string(),
  /** Every address that can send mail now, `address` first. */
  senderAddresses: v.array(v.string()),
  /** Includes removed members, whose names stay on past replies. */
  members: v.array(memberSchema),
  hours: businessHoursSchema,
  savedReplies: v.array(savedReplySchema),
  signature: signatureSchema,
});

export type Workspace = v.InferOutput<typeof workspaceSchema>;
export type Plan = Workspace['plan'];
export type PlanStatus = Workspace['planStatus'];
export type Member = v.InferOutput<typeof memberSchema>;
export type SavedReply = v.InferOutput<typeof savedReplySchema>;
export type Signature = v.InferOutput<typeof signatureSchema>;
export type Business = v.InferOutput<typeof businessSchema>;
