import {parseInviteToken} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton';
import InlineField from '../../components/InlineField';
import {useDevice} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

export default function JoinField(): ReactElement {
  const navigation = useNavigation();
  const {clipboard} = useDevice();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const handleChange = (nextText: string): void => {
    setText(nextText);
    setErrorMessage(null);
  };
  const handleJoin = useAction(async () => {
    const token = parseInviteToken(text || (await clipboard.readText()));
    if (token) {
      handleChange('');
      navigation.navigate('JoinList', {token});
    } else {
      setErrorMessage('Paste the whole invite link that you were sent.');
    }
  });

  return (
    <Card containerStyle={styles.card}>
      <InlineField
        label="Paste an invite link"
        placeholder="Invite link"
        icon="link"
        errorMessage={errorMessage}
        value={text}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={handleChange}
        onSubmitEditing={() => handleJoin()}>
        <AppButton type="clear" title="Join" onPress={handleJoin} />
      </InlineField>
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: 10}});
