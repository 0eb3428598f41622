import { SharedObject, coded, fakeExpoModule, fakeReactNativeModule } from '../native-modules';

const refuse = () => Promise.reject(coded('ERR_IMAGE_LOAD', 'The format is not supported'));

// Decoders that know no format, so every item keeps its file tile.
fakeReactNativeModule('BlurhashModule', { createBlurhashFromImage: refuse });
fakeExpoModule('ExpoImage', { loadAsync: refuse, Image: class extends SharedObject {} });
fakeExpoModule('ExpoImageManipulator', { Context: class {}, Image: class {} });
fakeExpoModule('ExpoVideo', {
  VideoThumbnail: class {},
  VideoPlayer: class extends SharedObject {
    replace() {}
    replaceAsync = refuse;
    generateThumbnailsAsync = refuse;
  },
});
