jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Nothing is laid out in Jest. These sizes let a FlashList draw its first dozen rows or so.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const size = height => () => ({ x: 0, y: 0, width: 390, height });

    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: size(844),
        measureFirstChildLayout: size(844),
        measureItemLayout: size(72)
    };
});
