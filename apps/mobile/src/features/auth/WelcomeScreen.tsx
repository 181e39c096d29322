import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.webp';
import type { ScreenProps } from '../../navigation/params';
import { Button } from '../../ui/Button';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WelcomeCollage } from './WelcomeCollage';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  return (
    <Screen>
      <ScreenBody gap={16}>
        <Row gap={10}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <Text variant="title">Eightcount</Text>
        </Row>
        <WelcomeCollage />
        <Column gap={12} style={styles.introduction}>
          <Text role="heading" variant="display">
            Five, six,{'\n'}seven,{' '}
            <Text variant="display" color="primary">
              eight.
            </Text>
          </Text>
          <Text color="textSecondary">
            Live one-to-one dance lessons, with instructors all over the world.
          </Text>
        </Column>
        <Column>
          <Button label="Create free account" onPress={() => navigation.navigate('CreateAccount')} />
          <Button label="Sign in" variant="text" onPress={() => navigation.navigate('SignIn')} />
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 34, height: 34, borderRadius: 9 },
  introduction: { marginVertical: 'auto' },
});
