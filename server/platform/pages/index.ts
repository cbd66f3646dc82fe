// The package's exports map resolves only .ts files, so other packages import the pages from here.
export { sendCardPage } from './send-card-page';
