/** The clipboard's text, or '' when it has none. The package is loaded here, since a watch may have no clipboard service. */
export const readClipboard = () => require('expo-clipboard').getStringAsync();
