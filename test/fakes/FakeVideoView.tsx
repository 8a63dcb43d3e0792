import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";
import type { VideoViewProps } from "@/services/calls/CallTransport";

const LOCAL_COLORS = { wall: "#3B2A8C", window: "#6FD3FF", shirt: "#BDF75C", skin: "#F2C6A0" };
const REMOTE_COLORS = { wall: "#B8456F", window: "#FFD645", shirt: "#24164F", skin: "#C98A5E" };

/** A drawing of someone in a room, in place of a camera's picture. */
export function FakeVideoView({ source }: VideoViewProps) {
  const { wall, window, shirt, skin } = source === "local" ? LOCAL_COLORS : REMOTE_COLORS;
  return (
    <View testID={`video-${source}`} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 90 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={90} height={160} fill={wall} />
        <Rect x={4} y={30} width={30} height={42} rx={3} fill={window} />
        <Path d="M19 30v42M4 51h30" stroke={wall} strokeWidth={2} />
        <Ellipse cx={47} cy={150} rx={42} ry={50} fill={shirt} />
        <Rect x={40} y={88} width={14} height={20} rx={7} fill={skin} />
        <Circle cx={47} cy={69} r={21} fill="#171614" />
        <Ellipse cx={47} cy={76} rx={17} ry={19} fill={skin} />
        <Circle cx={40} cy={74} r={1.6} fill="#171614" />
        <Circle cx={54} cy={74} r={1.6} fill="#171614" />
        <Path d="M41 83q6 6 12 0" stroke="#171614" strokeWidth={1.4} fill="none" />
      </Svg>
    </View>
  );
}
