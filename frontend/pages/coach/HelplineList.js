import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { UserFacingError } from '../../domain/errors';
import { buildPhoneUrl, HELPLINE_DIRECTORY_HOST, listHelplines } from '../../domain/helplines';
import { useServices } from '../../stores/context';
import { useColors } from '../../styles/theme';
import { CARD_RADIUS, SPACING } from '../../styles/tokens';

function CallButton({ helpline, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      label={`Call ${helpline.number}, ${helpline.name}`}
      onPress={onPress}
      style={[styles.callButton, { backgroundColor: colors.button }]}
    >
      <Icon name="phone" color="buttonLabel" />
      <View style={styles.callText}>
        <AppText variant="heading" color="buttonLabel">
          Call {helpline.number}
        </AppText>
        <AppText variant="caption" color="buttonLabel">
          {helpline.name}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The numbers for the device's region. They need no data connection. */
export function HelplineList() {
  const { links, locale } = useServices();
  const openAction = useAction(async (url, failureMessage) => {
    try {
      await links.openUrl(url);
    } catch {
      throw new UserFacingError(failureMessage);
    }
  });

  function callNumber(number) {
    openAction.run(buildPhoneUrl(number), `The call didn’t start. Dial ${number} from any phone.`);
  }

  function openDirectory() {
    const failureMessage = `Visit ${HELPLINE_DIRECTORY_HOST} in any browser.`;
    openAction.run(`https://${HELPLINE_DIRECTORY_HOST}`, failureMessage);
  }

  return (
    <View style={styles.list}>
      {listHelplines(locale.getPreferences().regionCode).map((helpline) => (
        <CallButton
          key={helpline.number}
          helpline={helpline}
          onPress={() => callNumber(helpline.number)}
        />
      ))}
      <ErrorText message={openAction.errorMessage} />
      <Button
        label="Find a helpline near you"
        icon="earth"
        variant="link"
        isCompact
        onPress={openDirectory}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  callButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  callText: { flex: 1 },
});
