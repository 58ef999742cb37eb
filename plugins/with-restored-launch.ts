import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const FLAG_STATEMENT =
  '    if (savedInstanceState != null) intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)';

/**
 * After process death or a configuration change, Android recreates the activity with its first
 * intent, which must not count as a new tap. MainActivity passes no `savedInstanceState` on to
 * LaunchTracker.kt, so it flags the intent as the recent apps screen does.
 */
const withRestoredLaunch: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: FLAG_STATEMENT,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'restored-launch',
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withRestoredLaunch;
