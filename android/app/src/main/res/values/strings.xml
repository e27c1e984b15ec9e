<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Earsheet</string>
  <string name="share_failed">Earsheet couldn’t open that. Check your free space and try again.</string>
</resources>
