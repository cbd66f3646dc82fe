export const APP_URL_SCHEME = 'businessphoneinbox';

/** The path of the invite page on the server, and of the Join a team screen in the app. */
export const JOIN_TEAM_PATH = 'join';
