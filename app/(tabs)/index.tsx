import { Text } from 'react-native';
export default function HomeRoute() {
  return <Text className="text-xl">Stuti</Text>;
}
