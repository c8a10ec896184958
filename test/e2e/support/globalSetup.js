export { buildForBrowser as default } from '../../support/webBuild.js';
