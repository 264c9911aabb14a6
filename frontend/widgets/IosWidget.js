import {
  Circle,
  Ellipse,
  HStack,
  Image,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The "widget" directive turns this function into a string that the widget extension evaluates.
 * It can use only its parameters and the @expo/ui exports, under their original names.
 * content is a result of buildWidgetContent, or empty in the system's loading placeholder.
 */
export function IosWidget(content, environment) {
  'widget';
  if (!content.themes)
    return <Rectangle modifiers={[containerBackground('#00000000', 'widget')]} />;

  const theme = environment.colorScheme === 'dark' ? content.themes.dark : content.themes.light;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const moonSize = isSmall ? 16 : 38;
  // A tinted Home Screen paints every shape white, which would hide the text on it.
  const hasArt = environment.widgetRenderingMode === 'fullColor';
  const sky = {
    type: 'linearGradient',
    colors: [theme.sky[0], theme.sky[1], theme.sky[1]],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1.4 },
  };

  const moon = (
    <Circle
      modifiers={[
        foregroundStyle(theme.moon),
        frame({ width: moonSize, height: moonSize }),
        padding({ top: 14, trailing: 14 }),
      ]}
    />
  );
  const ridges = (
    <ZStack
      alignment="top"
      modifiers={[frame({ height: 14, alignment: 'top' }), clipped(), offset({ y: 0.5 })]}
    >
      <Ellipse
        modifiers={[
          foregroundStyle(theme.ridge),
          opacity(0.6),
          frame({ height: 44 }),
          offset({ x: isSmall ? 45 : 95 }),
        ]}
      />
      <Ellipse
        modifiers={[
          foregroundStyle(theme.lake),
          frame({ height: 30 }),
          offset({ x: isSmall ? -45 : -95, y: 7 }),
        ]}
      />
    </ZStack>
  );

  return (
    <ZStack
      alignment="topTrailing"
      modifiers={[containerBackground(sky, 'widget'), widgetURL(content.url)]}
    >
      {/* iOS 16 ignores containerBackground. */}
      {hasArt && <Rectangle modifiers={[foregroundStyle(sky)]} />}
      {hasArt && moon}
      <VStack alignment="leading" spacing={0}>
        <VStack
          alignment="leading"
          spacing={4}
          modifiers={[
            foregroundStyle(theme.text),
            padding({ top: 14, leading: 14, trailing: isSmall ? 14 : 72 }),
          ]}
        >
          <Text modifiers={[font({ textStyle: 'caption', weight: 'bold' }), lineLimit(1)]}>
            {content.status}
          </Text>
          <Text
            modifiers={[
              font({ textStyle: isSmall ? 'footnote' : 'body' }),
              minimumScaleFactor(0.6),
            ]}
          >
            {content.affirmation}
          </Text>
        </VStack>
        <Spacer minLength={0} />
        {hasArt && ridges}
        <HStack
          spacing={8}
          modifiers={[
            padding({ horizontal: 14, bottom: 4 }),
            frame({ height: 48 }),
            background(hasArt ? theme.lake : '#00000000'),
          ]}
        >
          <Image
            systemName="play.circle.fill"
            size={24}
            color={theme.accent}
            modifiers={[accessibilityHidden()]}
          />
          <Text
            modifiers={[
              font({ textStyle: 'footnote', weight: 'bold' }),
              foregroundStyle(theme.lakeText),
              lineLimit(2),
              minimumScaleFactor(0.6),
            ]}
          >
            {content.action}
          </Text>
          <Spacer minLength={0} />
        </HStack>
      </VStack>
    </ZStack>
  );
}
