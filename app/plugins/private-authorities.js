const { withApplicationXml } = require('./android-xml');

const policy = (cleartext) => `<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * Android ignores the certificate authorities that a user installs unless the app opts in. This one
 * policy covers every HTTP client in the process, as the system's trust store does on iOS.
 */
module.exports = (config) =>
  withApplicationXml(config, 'android:networkSecurityConfig', 'network_security_config', {
    main: policy(false),
    // The policy overrides `usesCleartextTraffic`, which development builds need for Metro.
    debug: policy(true),
    debugOptimized: policy(true),
  });
