<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Songs and settings only: recordings would pass the 25 MB quota, which cancels the whole backup. -->
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="lyrics-model" />
  </device-transfer>
</data-extraction-rules>
