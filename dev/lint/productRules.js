/** Lint rules for product code: the direction of imports, and faults that only a phone shows. */
const fs = require('node:fs');
const path = require('node:path');

const sourceDirectory = path.resolve(__dirname, '../../src');
const featureNames = fs.readdirSync(path.join(sourceDirectory, 'features'));
const baseLayers = ['api', 'offline', 'stores', 'i18n', 'adapters', 'geo', 'theme'].map(
  name => `./src/${name}`,
);

const layerZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
  // The iOS date picker is a bare view, so its adapter supplies the app's dialog around it.
  { target: baseLayers, from: './src/components', except: ['./dateTime/PickerDialog.tsx'] },
  { target: [...baseLayers, './src/components'], from: './src/features' },
  { target: [...baseLayers, './src/components', './src/features'], from: './src/screens' },
  {
    target: [...baseLayers, './src/components', './src/features', './src/screens'],
    from: './src/navigation',
    except: ['./types.ts'],
  },
  ...featureNames.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
    message: 'Compose features in a screen, or move the common part to src/components.',
  })),
];

const restrictedImports = {
  paths: [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The index adds 2 MB of bytecode. Import lucide-react-native/icons/<name>.',
    },
    {
      name: 'date-fns/locale',
      allowTypeImports: true,
      message: 'The index adds 0.8 MB of bytecode. Import date-fns/locale/<code>.',
    },
    {
      name: 'date-fns',
      allowTypeImports: true,
      message: 'The index bundles every function. Import date-fns/<function>.',
    },
    {
      name: 'expo-haptics',
      importNames: ['impactAsync', 'notificationAsync', 'selectionAsync'],
      message: "These ignore Android's touch feedback setting. Use src/components/ui/haptics.",
    },
    {
      name: 'react-native',
      importNames: ['Alert', 'ActivityIndicator', 'KeyboardAvoidingView', 'SafeAreaView'],
      message: 'Use the design system in src/components/ui.',
    },
  ],
};

const restrictedSyntax = [
  {
    selector:
      "JSXOpeningElement:matches([name.name=/^(Image|LinearGradient|FlashList|Svg|BottomSheet.+|Keyboard.+)$/], [name.object.name='Animated']) > JSXAttribute[name.name=/[cC]lassName$/]",
    message: 'NativeWind ignores className on this component on a phone. Use style.',
  },
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: 'NativeWind drops a function style on a phone. Use Touchable.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Product code has no browser branch. Hand a stand-in in through Adapters.',
  },
  {
    selector: "Property[key.name='fontWeight']",
    message: 'Android ignores fontWeight on bundled fonts. Use a Text variant.',
  },
  {
    selector:
      "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='className'] Literal[value=/\\bgrow\\b/]",
    message: 'Yoga stretches a content-sized parent around a growing child. Use an auto margin.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name=/^Form(ScrollView|Body)$/] ~ JSXElement[openingElement.name.name=/^(Action|Save)Bar$/]',
    message: "The keyboard covers a bar that follows a form. Pass it as the form's footer.",
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(DisplayNames|ListFormat|RelativeTimeFormat|Segmenter)$/]",
    message: 'Hermes lacks this Intl constructor. Use src/i18n.',
  },
  {
    selector: 'MemberExpression[object.name=/^(crypto|document|localStorage|navigator|window)$/]',
    message: 'This browser API exists only in the preview.',
  },
  {
    selector: "JSXAttribute[name.name='className'] Literal[value=/-\\[/]",
    message: 'Use a theme token instead of an arbitrary Tailwind value.',
  },
];

module.exports = { layerZones, restrictedImports, restrictedSyntax };
