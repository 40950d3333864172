import { z } from 'zod';

import { FEDERAL } from './contestDeadline';
import { STATE_PLANS } from './statePlans';

export const MAX_LENGTHS = {
  siteName: 80,
  address: 300,
  inspectionNo: 30,
  itemNo: 8,
  inspector: 80,
  standardSection: 40,
  description: 2000,
  objection: 5000,
  action: 1000,
  proof: 2000,
  caption: 200,
  eventNote: 2000,
  profileField: 120,
} as const;

export const MAX_PENALTY_CENTS = 100_000_000 * 100;

export const CLASSIFICATIONS = ['willful', 'serious', 'repeat', 'other'] as const;
export const CONTEST_STATUSES = [
  'undecided',
  'contesting',
  'informal_conference',
  'not_contesting',
  'filed',
] as const;
export const CONTEST_SCOPES = ['violation', 'penalty', 'abatement_date'] as const;
export const OUTCOMES = ['pending', 'upheld', 'amended', 'withdrawn'] as const;
export const REINSPECTION_RESULTS = ['pending', 'passed', 'failed'] as const;
export const CASE_EVENT_TYPES = [
  'posted',
  'informal_conference',
  'contest_sent',
  'complaint_served',
  'answer_sent',
  'hearing',
  'settlement',
  'payment',
  'note',
] as const;

const id = z.uuid();
const date = z.iso.date();
const dateTime = z.iso.datetime();
const cents = z.int().min(0).max(MAX_PENALTY_CENTS);
const leadDays = z.array(z.int().min(0));

export const siteSchema = z.object({
  id,
  name: z.string().min(1).max(MAX_LENGTHS.siteName),
  stateCode: z.string().length(2).nullable(),
  address: z.string().max(MAX_LENGTHS.address),
  areaOfficeAddress: z.string().max(MAX_LENGTHS.address),
  /** The address of the board or court that receives a contest in place of the area office in some states. */
  forumAddress: z.string().max(MAX_LENGTHS.address),
  createdAt: dateTime,
});

const citationSchema = z.object({
  id,
  siteId: id,
  inspectionNo: z.string().max(MAX_LENGTHS.inspectionNo).nullable(),
  citationNo: z.string().max(MAX_LENGTHS.itemNo).nullable(),
  itemNo: z.string().max(MAX_LENGTHS.itemNo).nullable(),
  issuingAuthority: z.enum([FEDERAL, ...STATE_PLANS.map((plan) => plan.stateCode)]),
  issuedOn: date,
  receivedOn: date,
  inspector: z.string().max(MAX_LENGTHS.inspector),
  standardSection: z.string().min(1).max(MAX_LENGTHS.standardSection),
  classification: z.enum(CLASSIFICATIONS),
  proposedPenaltyCents: cents,
  description: z.string().max(MAX_LENGTHS.description),
  objection: z.string().max(MAX_LENGTHS.objection),
  objectionRecordedOn: date.nullable(),
  contestStatus: z.enum(CONTEST_STATUSES),
  contestScope: z.array(z.enum(CONTEST_SCOPES)),
  contestDeadline: date,
  contestDeadlineOverride: date.nullable(),
  outcome: z.enum(OUTCOMES),
  finalPenaltyCents: cents.nullable(),
  finalClassification: z.enum(CLASSIFICATIONS).nullable(),
  createdAt: dateTime,
  updatedAt: dateTime,
});

/** The status is derived by `getAbatementStatus` and not stored. */
const abatementSchema = z.object({
  id,
  citationId: id,
  action: z.string().min(1).max(MAX_LENGTHS.action),
  dueOn: date.nullable(),
  completedOn: date.nullable(),
  proof: z.string().max(MAX_LENGTHS.proof),
  reinspection: z.enum(REINSPECTION_RESULTS),
  reinspectedOn: date.nullable(),
  correctedDuringInspection: z.boolean(),
  isSuspended: z.boolean(),
  certifiedOn: date.nullable(),
  createdAt: dateTime,
  updatedAt: dateTime,
});

export const photoSchema = z.object({
  id,
  ownerType: z.enum(['citation', 'abatement']),
  ownerId: id,
  fileName: z.string().regex(/^[\w-]+\.jpg$/),
  takenAt: dateTime,
  /** `import` means that the capture time is unknown and `takenAt` is the time of import. */
  takenAtSource: z.enum(['camera', 'exif', 'import']),
  caption: z.string().max(MAX_LENGTHS.caption),
});

export const caseEventSchema = z.object({
  id,
  citationIds: z.array(id).min(1),
  type: z.enum(CASE_EVENT_TYPES),
  eventOn: date,
  note: z.string().max(MAX_LENGTHS.eventNote),
});

export const reminderSchema = z.object({
  id,
  targetType: z.enum(['contest', 'abatement', 'certification', 'case_event']),
  targetId: id,
  fireAt: dateTime,
  osNotificationId: z.string(),
});

export const employerProfileSchema = z.object({
  businessName: z.string().max(MAX_LENGTHS.profileField),
  address: z.string().max(MAX_LENGTHS.address),
  phone: z.string().max(MAX_LENGTHS.profileField),
  signerName: z.string().max(MAX_LENGTHS.profileField),
  signerTitle: z.string().max(MAX_LENGTHS.profileField),
});

export const settingsSchema = z.object({
  lockEnabled: z.boolean(),
  contestLeadDays: leadDays,
  abatementLeadDays: leadDays,
  /** Android reports `denied` before the first request, so the app records whether it has asked. */
  hasRequestedNotifications: z.boolean(),
  entitlement: z.enum(['free', 'pro']),
  entitlementCheckedAt: dateTime.nullable(),
  /** The latest clock reading since `entitlementCheckedAt`, used to detect a clock that was set back. */
  entitlementObservedAt: dateTime.nullable(),
  employerProfile: employerProfileSchema,
});

/** One cited item with everything that it owns. This is the unit of storage. */
export const citationRecordSchema = z.object({
  citation: citationSchema,
  abatements: z.array(abatementSchema),
  photos: z.array(photoSchema),
});

/** The unsaved input of an editor. */
export const draftSchema = z.object({
  /** The editor's route, which identifies the draft and reopens it. */
  route: z.string(),
  kind: z.enum(['citation', 'abatement', 'event', 'outcome', 'site', 'profile', 'letter_details']),
  /** The citation that must exist for the editor to open, if any. */
  citationId: id.nullable(),
  values: z.record(z.string(), z.unknown()),
  /** Photo files that `values` refers to. The orphan sweep keeps them. */
  photoFileNames: z.array(z.string()),
});

export type Site = z.infer<typeof siteSchema>;
export type Citation = z.infer<typeof citationSchema>;
export type Abatement = z.infer<typeof abatementSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type CaseEvent = z.infer<typeof caseEventSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type EmployerProfile = z.infer<typeof employerProfileSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type CitationRecord = z.infer<typeof citationRecordSchema>;
export type Draft = z.infer<typeof draftSchema>;

export type Classification = Citation['classification'];
export type ContestStatus = Citation['contestStatus'];
export type ContestScope = Citation['contestScope'][number];
export type Outcome = Citation['outcome'];
export type CaseEventType = CaseEvent['type'];
export type Entitlement = Settings['entitlement'];

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  contestLeadDays: [5, 2, 1],
  abatementLeadDays: [3, 1],
  hasRequestedNotifications: false,
  entitlement: 'free',
  entitlementCheckedAt: null,
  entitlementObservedAt: null,
  employerProfile: { businessName: '', address: '', phone: '', signerName: '', signerTitle: '' },
};
