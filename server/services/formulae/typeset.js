import { createRequire } from 'node:module';
import { once } from 'es-toolkit/function';
import { flattenSvg } from './flattenSvg.js';

const require = createRequire(import.meta.url);

// MathJax takes about 250 ms to load, so the first formula loads it instead of the server's start.
const getMathDocument = once(() => {
  const { liteAdaptor } = require('mathjax-full/js/adaptors/liteAdaptor.js');
  const { RegisterHTMLHandler } = require('mathjax-full/js/handlers/html.js');
  const { TeX } = require('mathjax-full/js/input/tex.js');
  const { mathjax } = require('mathjax-full/js/mathjax.js');
  const { SVG } = require('mathjax-full/js/output/svg.js');
  require('mathjax-full/js/input/tex/ams/AmsConfiguration.js');
  require('mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js');
  require('mathjax-full/js/input/tex/cancel/CancelConfiguration.js');
  require('mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js');
  require('mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js');

  RegisterHTMLHandler(liteAdaptor());
  return mathjax.document('', {
    InputJax: new TeX({
      packages: ['base', 'ams', 'boldsymbol', 'cancel', 'gensymb', 'mhchem'],
      formatError(_jax, error) {
        throw new Error(error.message);
      },
    }),
    OutputJax: new SVG({ fontCache: 'none' }),
  });
});

/** Returns the drawing of `tex` (see flattenSvg), or throws an error that says what is wrong. */
export function typesetFormula({ tex, isBlock }) {
  // The definition would persist in the shared MathJax instance and change later formulae.
  if (tex.includes('\\DeclareMathOperator')) throw new Error('Use \\operatorname instead');
  // alignat and its variants take a column count, for which MathJax has no limit.
  if (/\\begin\s*\{\w*at\*?\}/.test(tex)) throw new Error('Use \\begin{aligned} instead');
  // In TeX, % starts a comment, which would silently drop the rest of "$50% of x$".
  const escapedTex = tex.replace(/\\.|%/g, (token) => (token === '%' ? '\\%' : token));
  const mathDocument = getMathDocument();
  mathDocument.inputJax[0].reset();
  return flattenSvg(mathDocument.convert(escapedTex, { display: isBlock }).children[0]);
}
