import { array, object, string } from 'valibot';

const MAX_RECENTS = 20;

export const favouritesSchema = array(object({ code: string(), addedAt: string() }));
export const recentsSchema = array(object({ code: string(), viewedAt: string() }));

const without = (list, code) => list.filter((item) => item.code !== code);

export const holdsCode = (list, code) => list.some((item) => item.code === code);

export const toggleFavourite = (favourites, code, now) =>
    holdsCode(favourites, code) ? without(favourites, code) : [{ code, addedAt: now }, ...favourites];

export const noteViewed = (recents, code, now) =>
    [{ code, viewedAt: now }, ...without(recents, code)].slice(0, MAX_RECENTS);
