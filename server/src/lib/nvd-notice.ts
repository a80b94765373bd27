/** NVD's terms of use require this text verbatim. */
export const NVD_NOTICE =
  "This product uses the NVD API but is not endorsed or certified by the NVD.";
