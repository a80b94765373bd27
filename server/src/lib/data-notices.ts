/** NVD's terms of use require this text verbatim. */
export const NVD_NOTICE =
  "This product uses the NVD API but is not endorsed or certified by the NVD.";

/** The CVE terms of use require this designation and licence with every copy of a record. */
export const CVE_NOTICE =
  "Copyright © 1999-2026, The MITRE Corporation. CVE Usage: MITRE hereby grants you a perpetual, worldwide, non-exclusive, no-charge, royalty-free, irrevocable copyright license to reproduce, prepare derivative works of, publicly display, publicly perform, sublicense, and distribute Common Vulnerabilities and Exposures (CVE®). Any copy you make for such purposes is authorized provided that you reproduce MITRE's copyright designation and this license in any such copy.";
