const DEVELOPMENT_URL = 'http://localhost:3000';

export const API_URL: string = process.env.EXPO_PUBLIC_API_URL?.trim() || (__DEV__ ? DEVELOPMENT_URL : '');

/** Plain HTTP would show the network which trains someone takes. Phones mostly refuse it, which looks like an outage. */
export const IS_API_URL_USABLE: boolean = (__DEV__ ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i).test(API_URL);
