const PATH_KEY = /^path$|Paths?$/;
const SAFE_PATH = /^[\w-]+(\/[\w-][\w.-]*)+$/;

/** True for a relative path that cannot lead out of the app's folder of files. */
export const isSafePath = (path) => SAFE_PATH.test(path);

/** A copy of a record with `change` applied to each file that it names: under `path`, `…Path` or `…Paths`. */
export function withPaths(data, change, key = '') {
    if (typeof data === 'string') return PATH_KEY.test(key) ? change(data) : data;
    if (Array.isArray(data)) return data.map((item) => withPaths(item, change, key));
    if (data === null || typeof data !== 'object') return data;
    return Object.fromEntries(Object.entries(data).map(([name, value]) => [name, withPaths(value, change, name)]));
}

/** Every file that a record names, once each. */
export function pathsIn(data) {
    const paths = new Set();
    function visit(value, key) {
        if (typeof value === 'string') return PATH_KEY.test(key) && paths.add(value);
        if (value === null || typeof value !== 'object') return null;
        return Object.keys(value).forEach((name) => visit(value[name], Array.isArray(value) ? key : name));
    }
    visit(data, '');
    return [...paths];
}
