export default () => ({
    name: 'Speed Reader',
    slug: 'smartwatch-speed-reader',
    scheme: 'speedreader',
    userInterfaceStyle: 'automatic'
});
