import { readMobyDick } from '../../scripts/library/mobyDick.js';
import { openBody } from '../../includes/text/body.js';
import { prepareBody } from '../../includes/text/prepareBody.js';

let body = null;

/** The bundled Moby-Dick, which needs no outside data. */
export const mobyDick = () => (body ??= openBody(prepareBody(readMobyDick().sections, { language: 'en' }).stored));
