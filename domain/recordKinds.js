import * as v from 'valibot';
import { LANGUAGES } from '../locales/index.js';
import { backupLogSchema, EMPTY_BACKUP_LOG } from './backup/coverage.js';
import { mergeFavourites, mergeItems, mergeProfile, mergeTally } from './backup/merge.js';
import { EMPTY_PROFILE, profileSchema } from './cases/profile.js';
import { storedCaseSchema } from './cases/wasteCase.js';
import { favouritesSchema, recentsSchema } from './catalogue/bookmarks.js';
import { frozenSchema } from './documents/issue.js';
import { customSubstancesSchema } from './hazard/customSubstance.js';
import { areasSchema, withDueDayReminders } from './storage/area.js';
import { EMPTY_TALLY, tallySchema } from './storage/tally.js';
import { entitlementSchema, standInAccountSchema } from './subscription.js';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES];

/**
 * Every kind of record. A record's key is its kind's name, followed by `:<id>` where there are many.
 *
 * schema:     reading parses with it, so `v.optional(schema, fallback)` adds a field and an unlisted field is dropped.
 * initial:    the value before anything is stored.
 * migrations: `{ [format]: (data) => data }` turns that format into the next. Without one, the shape did not change.
 * merge:      puts it in backups, as cases are, and says how a restore joins it to what the device has.
 *
 * The getters keep start-up from loading the large schemas, which it does not read.
 */
export const RECORD_KINDS = {
    get case() {
        return { schema: storedCaseSchema };
    },
    // A file in its case's folder.
    get revision() {
        return { schema: frozenSchema };
    },
    profile: { schema: profileSchema, initial: EMPTY_PROFILE, merge: mergeProfile },
    get customSubstances() {
        return { schema: customSubstancesSchema, initial: [], merge: mergeItems() };
    },
    storageAreas: {
        schema: areasSchema,
        initial: [],
        merge: mergeItems('notificationIds'),
        migrations: { 1: withDueDayReminders },
    },
    tally: { schema: tallySchema, initial: EMPTY_TALLY, merge: mergeTally },
    favourites: { schema: favouritesSchema, initial: [], merge: mergeFavourites },
    recents: { schema: recentsSchema, initial: [] },
    language: { schema: v.picklist(LANGUAGE_CHOICES), initial: 'system' },
    backupLog: { schema: backupLogSchema, initial: EMPTY_BACKUP_LOG },
    // A screen's unfinished work, which that screen checks against its own schema.
    work: { schema: v.unknown() },
    awaitingPictures: { schema: v.nullable(v.string()) },
    entitlement: { schema: entitlementSchema },
    billingStandIn: { schema: standInAccountSchema },
    systemSearch: { schema: v.string() },
};

export const kindOf = (key) => RECORD_KINDS[key.split(':')[0]];
