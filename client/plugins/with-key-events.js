const { withMainActivity } = require('expo/config-plugins');

const KEY_EVENT_MODULE = 'com.github.kevinejohn.keyevent.KeyEventModule';

// getInstance() is null until React Native has created the module.
const KEY_OVERRIDES = `
  override fun onKeyDown(keyCode: Int, event: android.view.KeyEvent): Boolean {
    ${KEY_EVENT_MODULE}.getInstance()?.onKeyDownEvent(keyCode, event)
    return super.onKeyDown(keyCode, event)
  }

  override fun onKeyUp(keyCode: Int, event: android.view.KeyEvent): Boolean {
    ${KEY_EVENT_MODULE}.getInstance()?.onKeyUpEvent(keyCode, event)
    return super.onKeyUp(keyCode, event)
  }
`;

/** Forwards MainActivity's keys to react-native-keyevent, which ships no config plugin. */
module.exports = function withKeyEvents(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(KEY_EVENT_MODULE)) {
      const classEndIndex = contents.lastIndexOf('}');
      mod.modResults.contents =
        contents.slice(0, classEndIndex) + KEY_OVERRIDES + contents.slice(classEndIndex);
    }
    return mod;
  });
};
