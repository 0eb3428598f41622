const { withPodfile } = require('expo/config-plugins');

const hook = 'post_install do |installer|';
const step = `
    # react-native-libsodium casts the bridge to RCTCxxBridge, which React Native no longer declares.
    # The bridge proxy still answers \`runtime\`, so a declaration is all that the cast needs.
    installer.pod_targets.select { |pod| pod.pod_name == 'react-native-libsodium' }.each do |pod|
      next if File.read(pod.prefix_header_path).include?('RCTCxxBridge')
      File.write(pod.prefix_header_path, <<~OBJC, mode: 'a')
        #ifdef __OBJC__
        @interface RCTCxxBridge : NSObject
        @property (nonatomic, readonly) void *runtime;
        @end
        #endif
      OBJC
    end`;

/**
 * Lets react-native-libsodium compile on iOS. It runs at every `pod install` and leaves
 * node_modules alone, so it does not matter which package manager filled that folder, or when.
 */
module.exports = (config) =>
  withPodfile(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('RCTCxxBridge')) return mod;
    if (!contents.includes(hook)) throw new Error('The Podfile has no post_install hook to extend');
    mod.modResults.contents = contents.replace(hook, () => hook + step);
    return mod;
  });
