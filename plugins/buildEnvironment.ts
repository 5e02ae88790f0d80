/** The settings of a build. `.env.example` describes each variable. */
export interface BuildEnvironment {
  androidMapsKey?: string;
  iosMapsKey?: string;
  contentUrl?: string;
}

/** A variable that is empty, as in a copy of `.env.example`, counts as not set. */
export function readBuildEnvironment(
  variables: Record<string, string | undefined>,
): BuildEnvironment {
  return {
    androidMapsKey: variables.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || undefined,
    iosMapsKey: variables.GOOGLE_MAPS_IOS_API_KEY?.trim() || undefined,
    contentUrl: variables.EXPO_PUBLIC_CONTENT_URL?.trim() || undefined,
  };
}
