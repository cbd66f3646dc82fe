export { waitUntil } from '@inbox/dev/client/wait-until';
