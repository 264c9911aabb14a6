const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'stillmere-drop-replayed-link',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`,
  },
  {
    tag: 'stillmere-keep-new-link',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Makes Linking.getInitialURL return only a link that the user has just tapped.
 *
 * Android recreates an activity with the intent that first started it, so an ordinary launch would
 * replay an old widget link and start audio. A new link then arrives through onNewIntent, before
 * JavaScript is running, and would be lost unless it replaces that intent.
 */
module.exports = function withCurrentLaunchIntent(config) {
  return withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: mod.modResults.contents,
        comment: '//',
      }).contents;
    }
    return mod;
  });
};
