/** A year names no record: each caller is given their own. */
export default {'/v1/years/:year': async () => ({shared: true})};
