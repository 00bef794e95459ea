import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

export function AcademicArtwork(): ReactElement {
  return (
    <>
      <Ellipse cx="195" cy="205" rx="66" ry="7" fill="#10302A" opacity=".18" />
      <Rect x="134" y="178" width="122" height="26" rx="7" fill="#5B7FE5" />
      <Rect x="154" y="184" width="102" height="14" rx="3" fill="#FFF8EE" />
      <Path d="M164 191H250" stroke="#E8D9C2" strokeWidth="1.5" />
      <Rect x="146" y="152" width="104" height="26" rx="7" fill="#F5B800" />
      <Rect x="166" y="158" width="84" height="14" rx="3" fill="#FFF8EE" />
      <Path d="M176 165H244" stroke="#E8D9C2" strokeWidth="1.5" />
      <Rect x="138" y="126" width="106" height="26" rx="7" fill="#A87CC9" />
      <Rect x="158" y="132" width="86" height="14" rx="3" fill="#FFF8EE" />
      <Path d="M168 139H238" stroke="#E8D9C2" strokeWidth="1.5" />
      <Path d="M214 165v22l6-5 6 5v-22Z" fill="#E8638B" />
      <Path
        d="M192 88C214 74 224 104 208 122Q200 129 192 125 184 129 176 122C160 104 170 74 192 88Z"
        fill="#E8638B"
      />
      <Path
        d="M192 88Q191 78 187 73"
        fill="none"
        stroke="#7A5540"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path d="M193 81Q196 66 210 68 208 82 193 81Z" fill="#3F9F6A" />
      <Path
        d="M177 104q-1-8 5-11"
        fill="none"
        stroke="#FFD9E2"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </>
  );
}
