<tr>
  <td style="padding: 0 4px 10px">
    <img src="cid:$content_id" alt="" width="$width" height="$height" style="display: block; border: 6px solid #ffffff; border-radius: 12px; background-color: #ffffff" />
  </td>
</tr>
