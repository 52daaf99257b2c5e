import { useEffect, useMemo, useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkStore } from '../contexts/WorkContext';
import { attachmentSchema } from '../domain/cases/attachments';
import { EDITS } from '../domain/hazard/edits';
import { awaitsDecimals } from '../domain/hazard/rows';
import { draftSchema } from '../domain/hazard/schema';

// The calculation waits for a pause in typing, so that a keystroke costs only its own row.
const TYPING_PAUSE_MS = 250;
// A hesitation after the decimal mark would otherwise take the verdict and its working away, and bring them back.
const DECIMALS_PAUSE_MS = 2000;

const pauseFor = ({ draft }) => (draft.rows.some(awaitsDecimals) ? DECIMALS_PAUSE_MS : TYPING_PAUSE_MS);

export const workSchema = v.object({
    draft: draftSchema,
    reports: v.array(
        v.object({
            number: v.nullable(v.string()),
            date: v.nullable(v.string()),
            file: v.nullable(attachmentSchema),
            isAdded: v.boolean(),
            asRead: v.optional(draftSchema),
        }),
    ),
    seed: v.nullable(v.string()),
});

export const workNameFor = ({ caseId, seed }) => {
    if (caseId) return `hpAssessment:${caseId}`;
    return seed ? 'hpAssessmentOfNote' : 'hpAssessment';
};

function createWork(store, name, start) {
    const kept = () => store.getState()[name]?.value;
    const getState = () => (kept()?.seed === start.seed ? kept() : start);
    let isTyping = false;

    function change(fields, byTyping = false) {
        isTyping = byTyping;
        store.keep(name, { value: { ...getState(), ...fields } });
    }
    const editing = (byTyping) =>
        Object.fromEntries(
            Object.entries(EDITS).map(([action, apply]) => [
                action,
                (...values) => change({ draft: apply(getState().draft, ...values) }, byTyping),
            ]),
        );

    return {
        start,
        getState,
        getInitialState: getState,
        subscribe: store.subscribe,
        isTyping: () => isTyping,
        change,
        edit: editing(false),
        type: editing(true),
        discard() {
            isTyping = false;
            return store.keep(name, {});
        },
    };
}

/** Reads the work that was kept under `name`. True once it is there to be used. */
export function useIsWorkLoaded(name) {
    const store = useWorkStore();
    useEffect(() => void store.load(name, workSchema), [store, name]);
    return useStore(store, (state) => name in state);
}

/**
 * An assessment in progress, `{ draft, reports, seed }`, which is `start` until the first edit and is then kept through
 * a lapse or a restart. `edit` and `type` hold the same edits; those made through `type` are calculated after a pause.
 */
export function useHazardWork(name, start) {
    const store = useWorkStore();
    return useMemo(() => createWork(store, name, start), [store, name, start]);
}

export const useDraftValue = (work, selector) =>
    useStore(
        work,
        useShallow(({ draft }) => selector(draft)),
    );

/** The work as it stood at the last edit, or the last pause in typing. */
export function useSettledWork(work) {
    const [settled, setSettled] = useState({ work, state: work.getState() });
    useEffect(() => {
        let timer;
        const settle = () =>
            setSettled((held) =>
                held.work === work && held.state === work.getState() ? held : { work, state: work.getState() },
            );
        const unsubscribe = work.subscribe(() => {
            clearTimeout(timer);
            if (work.isTyping()) timer = setTimeout(settle, pauseFor(work.getState()));
            else settle();
        });
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [work]);
    return settled.work === work ? settled.state : work.getState();
}
