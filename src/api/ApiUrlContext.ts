import {createContext, useContext} from 'react';

export const ApiUrlContext = createContext('');

/** The API's address, without a trailing slash. */
export const useApiUrl = () => useContext(ApiUrlContext);
